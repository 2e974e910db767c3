import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import ipaddr from 'ipaddr.js';
import { RateLimiter } from 'limiter';
import { LRUCache } from 'lru-cache';
import proxyAddr from 'proxy-addr';
import { ApiError } from './api-error';
import type { ServerConfig } from './config';

const WINDOW_SECONDS = 60;
const MAX_CLIENT_COUNT = 20_000;
const IPV6_PREFIX_PART_COUNT = 4;

/** An IPv6 client controls a whole /64 network, so the network is its key. */
function getClientKey(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? parsedAddress.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':')
    : parsedAddress.toString();
}

/** Limits requests per client address. X-Forwarded-For counts only as far as trusted proxies wrote it. */
export function limitRequestRate({
  rateLimitPerMinute,
  trustedProxies,
}: ServerConfig): MiddlewareHandler<{ Bindings: HttpBindings }> {
  const isTrustedProxy = proxyAddr.compile(trustedProxies);
  const limiters = new LRUCache<string, RateLimiter>({
    max: MAX_CLIENT_COUNT,
    ttl: WINDOW_SECONDS * 1000,
    ttlAutopurge: true,
    memoMethod: () => new RateLimiter({ tokensPerInterval: rateLimitPerMinute, interval: 'minute' }),
  });

  return async (context, next) => {
    const clientKey = getClientKey(proxyAddr(context.env.incoming, isTrustedProxy));
    if (!limiters.memo(clientKey).tryRemoveTokens(1)) {
      context.header('Retry-After', String(WINDOW_SECONDS));
      throw new ApiError('rate_limited', `client exceeds ${rateLimitPerMinute} requests per minute`);
    }
    await next();
  };
}
