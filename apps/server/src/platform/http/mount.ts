import { ApiError, allRoutes, contract, HOUR_MS, invalid, type Route, signedOut } from '@fieldday/core';
import { jsonSchemaOf } from '@fieldday/core/openapi';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Ctx } from '../context';
import { callerAddress } from './callers';
import type { Endpoint, FileReply, Viewer } from './endpoint';
import { parseInput, queryParser } from './input';
import { hasJsonText, sendWithJsonText } from './json-text';
import { requestLimit } from './request-limit';
import { wordFilter } from './word-filter';

export interface Gate {
  context(): Ctx;
  /** Who holds this token, if anyone still does. `afresh` asks the database, whatever is remembered. */
  authenticate(ctx: Ctx, token: string, afresh?: boolean): Promise<Viewer | undefined>;
}

const MAX_IDEMPOTENCY_KEY = 255;
const MODERATING_HOURS = 12;
const ACCOUNTS_PER_NETWORK = 10;
/** Every caller without a forwarded address arrives from here, so a limit on it would be one for everybody. */
const LOOPBACK = ['127.0.0.1', '0.0.0.0.0.0.0.0'];
const PROBES: Route[] = [contract.system.health, contract.system.ready];
/** Counted for each device, so that a stolen one can't keep its owner from signing it out. */
const FOR_RESCUE: Route[] = [...Object.values(contract.auth), contract.people.me];

type Limits = Record<'account' | 'network', ReturnType<typeof requestLimit>>;

/** A sandbox asks for no code, so that moderating can be tried without an authenticator app. */
function requireModerator({ config, now }: Ctx, { isModerator, codeGivenAt }: Viewer): void {
  if (!isModerator) throw new ApiError(403, 'forbidden', 'This is for moderators.');
  const isFresh = codeGivenAt && now.getTime() - codeGivenAt.getTime() < MODERATING_HOURS * HOUR_MS;
  if (config.mode === 'serve' && !isFresh)
    throw new ApiError(403, 'code_required', 'Moderating needs two-step sign-in, and a code every 12 hours.');
}

/** Denies by default: only `public` skips the token, and only `account` skips the profile. */
async function admit(
  gate: Gate,
  ctx: Ctx,
  { access }: Route,
  request: FastifyRequest,
): Promise<Viewer | undefined> {
  if (access === 'public') return undefined;
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const viewer = token && (await gate.authenticate(ctx, token, access === 'moderator'));
  if (!viewer) throw signedOut();
  request.userId = viewer.id;
  if (access !== 'account' && !viewer.hasProfile) {
    throw new ApiError(403, 'profile_required', 'Set up your profile first.');
  }
  if (access === 'moderator') requireModerator(ctx, viewer);
  return viewer;
}

function idempotencyKeyOf(request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key']?.toString();
  if (key && key.length > MAX_IDEMPOTENCY_KEY) {
    throw invalid({ 'Idempotency-Key': `Use at most ${MAX_IDEMPOTENCY_KEY} characters.` });
  }
  return key;
}

function mountOne(app: FastifyInstance, gate: Gate, limits: Limits, { route, handle }: Endpoint): void {
  const isProbe = PROBES.includes(route);
  const countedBy = FOR_RESCUE.includes(route) ? 'sessionId' : 'id';
  const logsCaller = route.secret || route.access === 'moderator';
  const screen = wordFilter(gate.context().config.bannedWords, route.screened);
  const parseQuery = route.query && queryParser(route.query);
  const replySchema = typeof route.reply === 'string' ? undefined : jsonSchemaOf(route.reply, 'output');
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.maxBytes,
    // Fastify writes only the declared fields, so a column that a query selects by mistake goes nowhere.
    schema: replySchema ? { response: { 200: replySchema } } : {},
    async handler(request, reply) {
      const ctx = gate.context();
      if (logsCaller) ctx.log = ctx.log.child({ ip: request.ip });
      const address = callerAddress(ctx.config, request);
      if (address && !isProbe && !LOOPBACK.includes(address)) await limits.network(ctx, address);
      const viewer = await admit(gate, ctx, route, request);
      if (address && viewer) await limits.account(ctx, viewer[countedBy]);
      const result = await handle(ctx, {
        viewer,
        params: route.params && parseInput(route.params, request.params),
        query: parseQuery?.(request.query),
        body:
          route.body === 'bytes'
            ? request.raw
            : route.body && screen(parseInput(route.body, request.body ?? {})),
        range: request.headers.range,
        address,
        idempotencyKey: idempotencyKeyOf(request),
      });
      reply.header('cache-control', 'no-store');
      if (replySchema && hasJsonText(result)) return sendWithJsonText(reply, replySchema, result);
      if (typeof route.reply !== 'string') return result;
      const { content, status = 200, headers = {} } = result as FileReply;
      const type = route.reply.startsWith('text/') ? `${route.reply}; charset=utf-8` : route.reply;
      return reply.status(status).type(type).headers(headers).send(content);
    },
  });
}

/** Refuses to start unless the endpoints are exactly the contract, and each declares its access. */
export function checkAgainstContract(endpoints: Endpoint[]): void {
  const declared = new Set(allRoutes().map(({ route }) => route));
  for (const { route } of endpoints) {
    if (!route.access) throw new Error(`${route.method} ${route.path} declares no access`);
    if (!declared.delete(route)) throw new Error(`${route.method} ${route.path} is not in the contract`);
  }
  for (const route of declared) throw new Error(`${route.method} ${route.path} has no handler`);
}

export async function mountEndpoints(app: FastifyInstance, gate: Gate, endpoints: Endpoint[]): Promise<void> {
  checkAgainstContract(endpoints);
  const { mode, requestsPerMinute } = gate.context().config;
  const limits = {
    account: requestLimit('requests', requestsPerMinute),
    network: requestLimit('requests from this network', requestsPerMinute * ACCOUNTS_PER_NETWORK),
  };
  const sandbox = mode !== 'serve';
  const offered = endpoints.filter(({ route }) => sandbox || !route.sandboxOnly);
  const takesBytes = ({ route }: Endpoint): boolean => route.body === 'bytes';

  await app.register(async (json) => {
    const parseJson = json.getDefaultJsonParser('error', 'error');
    json.removeAllContentTypeParsers();
    // Many HTTP clients send the JSON content type with every POST, whether or not it has a body.
    json.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text: string, done) =>
      text === '' ? done(null, {}) : parseJson(request, text, done),
    );
    for (const endpoint of offered) if (!takesBytes(endpoint)) mountOne(json, gate, limits, endpoint);
  });

  await app.register(async (bytes) => {
    bytes.removeAllContentTypeParsers();
    bytes.addContentTypeParser('*', (_request, _stream, done) => done(null));
    for (const endpoint of offered.filter(takesBytes)) mountOne(bytes, gate, limits, endpoint);
  });
}
