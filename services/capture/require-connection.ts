import { RequestError } from '../http/request-error';
import type { Network } from '../network/network';

/** Fails at once when the device is offline, instead of after a request's timeout. */
export async function requireConnection(network: Network): Promise<void> {
  if (!(await network.checkIsOnline())) throw new RequestError('network', 'device is offline');
}
