import { ApiError } from '@fieldday/core';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import ipaddr from 'ipaddr.js';
import { type Config, hostNames } from '../config';

/** What per-address limits count against. One IPv6 subscriber holds a whole /64. */
export function callerAddress(config: Config, request: FastifyRequest): string | undefined {
  if (!ipaddr.isValid(request.ip)) return 'unknown';
  const address = ipaddr.process(request.ip);
  if (config.mode !== 'serve' && address.range() === 'loopback') return undefined;
  return address.toByteArray().slice(0, 8).join('.');
}

export function ownOrigins(config: Config): string[] {
  const local = config.mode === 'serve' ? [] : hostNames(config.host);
  return [config.publicUrl, ...local.map((name) => new URL(`http://${name}:${config.port}`).origin)];
}

/** Browsers don't apply CORS to sockets. A phone sends no origin, or that of the address which it calls. */
export function refuseForeignSockets(config: Config): onRequestHookHandler {
  const origins = new Set([...ownOrigins(config), ...config.corsOrigins]);
  return ({ headers: { origin }, hostname }, _reply, done) => {
    const url = URL.parse(origin ?? '');
    if (origin === undefined || (url && (origins.has(url.origin) || url.hostname === hostname)))
      return done();
    done(new ApiError(403, 'wrong_origin', "Pages of this origin can't open a socket."));
  };
}

/** A sandbox trusts its callers, so web pages from elsewhere must not reach it, by DNS rebinding either. */
export function refuseOtherSites(config: Config): onRequestHookHandler {
  const hosts = new Set(ownOrigins(config).map((origin) => new URL(origin).host));
  const origins = new Set([...ownOrigins(config), ...config.corsOrigins]);
  return ({ headers: { host, origin } }, _reply, done) => {
    if (hosts.has(host?.toLowerCase() ?? '') && (origin === undefined || origins.has(origin))) return done();
    done(
      new ApiError(
        403,
        'wrong_origin',
        `This sandbox answers only at ${config.publicUrl}. Set HOST or PUBLIC_URL to change that.`,
      ),
    );
  };
}
