import compress from '@fastify/compress';
import cors from '@fastify/cors';
import { ApiError } from '@fieldday/core';
import fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import helmet, { type HelmetOptions } from 'helmet';
import type { Config } from '../config';
import type { Log } from '../log';
import { ownOrigins, refuseOtherSites } from './callers';
import { sendError } from './errors';
import { serveWebApp } from './web-app';

declare module 'fastify' {
  interface FastifyRequest {
    /** Whose token the request carried, for the log. */
    userId: string | undefined;
    /** The code that it was refused with, for the log. */
    refusal: string | undefined;
  }
}

const MAX_JSON_BYTES = 256 * 1024;

function securityHeaders(config: Config): HelmetOptions {
  // A style names its own tile hosts, which are not known here.
  const tiles = config.mapStyleUrl ? ['https:', new URL(config.mapStyleUrl).origin] : [];
  const own = ["'self'", config.publicUrl, 'data:', 'blob:', ...tiles];
  const https = config.publicUrl.startsWith('https:');
  return {
    strictTransportSecurity: https && { includeSubDomains: true },
    xFrameOptions: { action: 'deny' },
    // Files are guarded by their signed addresses, and link previews are shown on other sites.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        connectSrc: config.analytics ? [...own, config.analytics.host] : own,
        imgSrc: own,
        mediaSrc: own,
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: https ? [] : null,
      },
    },
  };
}

export async function createHttpServer(config: Config, log: Log): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: config.trustedProxies,
    // An archive of gigabytes takes hours on a slow line, but is never silent for long.
    requestTimeout: 6 * 60 * 60_000,
    connectionTimeout: 5 * 60_000,
    routerOptions: { maxParamLength: 300 },
    frameworkErrors: (error, _request, reply) => sendError(log, error, reply),
  });
  app.setErrorHandler<FastifyError>((error, _request, reply) => sendError(log, error, reply));
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });

  app.decorateRequest('userId');
  app.decorateRequest('refusal');
  // The route's pattern stands for the address, which may hold tokens and coordinates.
  // Only a refusal names the caller, so that the log shows probing but not what people do.
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const { method, routeOptions, userId, refusal } = request;
    log.info(
      {
        method,
        route: routeOptions.url,
        status,
        ms: Math.round(elapsedTime),
        ...(status >= 400 && { refusal, userId, ip: request.ip }),
      },
      'request',
    );
    done();
  });
  if (config.mode !== 'serve') app.addHook('onRequest', refuseOtherSites(config));

  const secure = helmet(securityHeaders(config));
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  await app.register(cors, {
    origin: [...ownOrigins(config), ...config.corsOrigins],
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 8192,
    // On the background threads, a reply would wait behind photos and files.
    syncThreshold: 256 * 1024,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await serveWebApp(app);
  return app;
}
