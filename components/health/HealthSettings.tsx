import type { ReactElement } from 'react';
import { Callout, ListCard, ListRow, Section, SwitchRow, TextButton, Tile } from '../../design-system';
import { HEALTH_TYPE_LABELS, type HealthStatus } from '../../domain/health/health-day';
import { HEALTH_TYPES, type HealthType } from '../../domain/settings';
import { useChangeHealthTypes, useEnabledHealthTypes, useHealthQuery } from '../../hooks/health/useHealth';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';
import { HEALTH_TYPE_DETAILS } from './health-types';

const STATUS_LABELS: Record<Exclude<HealthStatus, 'connected'>, string> = {
  empty: 'No recent data',
  deniedOrEmpty: 'Not permitted, or\u00a0no\u00a0data',
  denied: 'Not permitted',
  notRequested: 'Not permitted',
  unavailable: 'Not permitted',
  failed: 'Could not be read',
};

function describeConnection(statuses: readonly (HealthStatus | undefined)[]): string {
  if (statuses.length === 0) return 'Not connected';
  if (statuses.includes(undefined)) return 'Checking…';
  if (statuses.includes('connected') || statuses.includes('empty')) return 'Connected';
  return statuses.includes('unavailable') ? 'Not available' : 'Nothing received';
}

interface HealthAdviceProps {
  statuses: readonly (HealthStatus | undefined)[];
  onRequestAccess: () => void;
  onRetry: () => void;
}

/** Gives the way forward for the most pressing status. */
function HealthAdvice({ statuses, onRequestAccess, onRetry }: HealthAdviceProps): ReactElement | null {
  const { healthSource } = useServices();
  const showToast = useShowToast();
  const { name, permissionHint } = healthSource;
  const requestAction = { label: 'Allow access', onPress: onRequestAccess };
  const openAction = {
    label: `Open ${name}`,
    onPress: () =>
      healthSource.openPermissions().catch(() => showToast({ message: `${name} could not be opened.` })),
  };

  const advice = [
    {
      status: 'unavailable',
      message: `${name} is missing or out of date on this phone. Patterns works without it.`,
    },
    {
      status: 'notRequested',
      message: `This phone has not yet asked to read from ${name}.`,
      actions: [requestAction],
    },
    {
      status: 'denied',
      message: `Sixleaf does not have permission. ${permissionHint}`,
      actions: [requestAction, openAction],
    },
    {
      status: 'failed',
      message: `${name} could not be read just now.`,
      actions: [{ label: 'Try again', onPress: onRetry }],
    },
    {
      status: 'deniedOrEmpty',
      message: `${name} does not tell apps whether access was refused, so check there. ${permissionHint}`,
      actions: [openAction],
    },
  ].find(({ status }) => statuses.some((other) => other === status));

  if (!advice) return null;
  return (
    <Callout tone="neutral" icon="information-outline" message={advice.message} actions={advice.actions} />
  );
}

export function HealthSettings(): ReactElement {
  const { healthSource } = useServices();
  const savedTypes = useEnabledHealthTypes();
  const healthQuery = useHealthQuery();
  const { mutate: changeTypes, isPending, variables } = useChangeHealthTypes();
  // A switch that waited for the permission prompt would spring back first.
  const types = isPending ? variables.types : savedTypes;
  const isConnected = types.length > 0;
  const getStatus = (type: HealthType): HealthStatus | undefined =>
    healthQuery.isError ? 'failed' : healthQuery.data?.statuses[type];
  const statuses = types.map(getStatus);

  function setTypeEnabled(type: HealthType, isOn: boolean): void {
    const nextTypes = HEALTH_TYPES.filter((other) => (other === type ? isOn : types.includes(other)));
    changeTypes({ types: nextTypes, requestedTypes: isOn ? [type] : [] });
  }

  function toggleConnection(): void {
    const nextTypes = isConnected ? [] : HEALTH_TYPES;
    changeTypes({ types: nextTypes, requestedTypes: nextTypes });
  }

  return (
    <Section
      title="Health"
      footnote="Health data is only read, and never leaves this phone. Turning a type off deletes Sixleaf’s copy."
    >
      <ListCard>
        <ListRow
          title={healthSource.name}
          subtitle={describeConnection(statuses)}
          leading={<Tile icon="heart-outline" />}
          accessory={
            <TextButton
              label={isConnected ? 'Disconnect' : 'Connect'}
              aria-label={isConnected ? 'Disconnect Health' : 'Connect Health'}
              onPress={toggleConnection}
            />
          }
        />
        {HEALTH_TYPES.map((type) => {
          const { icon, description } = HEALTH_TYPE_DETAILS[type];
          const isOn = types.includes(type);
          const status = isOn ? getStatus(type) : undefined;
          return (
            <SwitchRow
              key={type}
              title={HEALTH_TYPE_LABELS[type]}
              subtitle={status && status !== 'connected' ? STATUS_LABELS[status] : description}
              leading={<Tile icon={icon} />}
              isOn={isOn}
              onChange={(isNowOn) => setTypeEnabled(type, isNowOn)}
            />
          );
        })}
      </ListCard>
      <HealthAdvice
        statuses={statuses}
        onRequestAccess={() => changeTypes({ types, requestedTypes: types })}
        onRetry={healthQuery.refetch}
      />
    </Section>
  );
}
