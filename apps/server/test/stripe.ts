import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import Stripe from 'stripe';

const SECRET = 'whsec_for_tests';

/**
 * Stands in for Stripe, as its SDK's types and documents describe it: idempotency keys replay, a session is paid
 * at most once, and events wait in `events` until a test delivers them.
 */
export function fakeStripe(now) {
  const fake = {
    sessions: new Map(),
    accounts: new Map(),
    events: [],
    requests: [],
    /** `lost`: calls take effect, but their answers never arrive. `down`: they don't. */
    fault: undefined,
    reset() {
      for (const held of [fake.sessions, fake.accounts, replies]) held.clear();
      Object.assign(fake, { events: [], requests: [], fault: undefined });
    },
  };
  const replies = new Map();
  let serial = 0;
  const refuse = (message, more = {}) => [
    400,
    { error: { type: 'invalid_request_error', message, ...more } },
  ];
  const emit = (type, object) =>
    fake.events.push({
      id: `evt_${++serial}`,
      object: 'event',
      type,
      data: { object: structuredClone(object) },
    });

  function current(id) {
    const session = fake.sessions.get(id);
    if (session.status === 'open' && session.expires_at * 1000 <= now()) expire(session);
    return session;
  }
  function expire(session) {
    Object.assign(session, { status: 'expired', url: null });
    emit('checkout.session.expired', session);
    return session;
  }
  function succeed(session, type) {
    session.payment_status = 'paid';
    Object.assign(session.payment_intent, {
      status: 'succeeded',
      latest_charge: { refunded: false, metadata: session.metadata },
    });
    emit(type, session);
  }

  /** The buyer finishes the page, with a card or with a debit that takes days. False when the page no longer works. */
  fake.checkOut = (url, how = 'card') => {
    const session = current(url.split('/').at(-1));
    if (session.status !== 'open') return false;
    Object.assign(session, {
      status: 'complete',
      url: null,
      payment_intent: { id: `pi_${session.id}`, status: 'processing', latest_charge: null },
    });
    if (how === 'card') succeed(session, 'checkout.session.completed');
    else emit('checkout.session.completed', session);
    return true;
  };
  fake.bankAnswers = (pays) => {
    for (const session of fake.sessions.values()) {
      if (session.payment_intent?.status !== 'processing') continue;
      if (pays) succeed(session, 'checkout.session.async_payment_succeeded');
      else {
        session.payment_intent.status = 'requires_payment_method';
        emit('checkout.session.async_payment_failed', session);
      }
    }
  };
  fake.refund = (session) => {
    session.payment_intent.latest_charge.refunded = true;
    emit('charge.refunded', session.payment_intent.latest_charge);
  };
  fake.onboard = () => {
    for (const account of fake.accounts.values())
      emit('account.updated', Object.assign(account, { charges_enabled: true }));
  };
  fake.charges = () => [...fake.sessions.values()].filter(({ payment_status }) => payment_status === 'paid');

  fake.deliver = (url, event, { secret = SECRET, at = now() } = {}) => {
    const payload = JSON.stringify(event, null, 1);
    const signature = Stripe.webhooks.generateTestHeaderString({
      payload,
      secret,
      timestamp: Math.floor(at / 1000),
    });
    return fetch(`${url}/payments/stripe`, {
      method: 'POST',
      headers: { 'stripe-signature': signature, 'content-type': 'application/json' },
      body: payload,
    });
  };

  function createSession(form) {
    const [amount, expiresAt] = [
      Number(form['line_items[0][price_data][unit_amount]']),
      Number(form.expires_at),
    ];
    if (amount < 50) return refuse('Too small', { code: 'amount_too_small' });
    if (expiresAt * 1000 < now() + 30 * 60_000) return refuse('expires_at must be at least 30 minutes ahead');
    if (!fake.accounts.get(form['payment_intent_data[transfer_data][destination]'])?.charges_enabled)
      return refuse('No such destination');
    const id = `cs_${++serial}`;
    const session = {
      id,
      status: 'open',
      payment_status: 'unpaid',
      url: `https://checkout.example/${id}`,
      payment_intent: null,
      expires_at: expiresAt,
    };
    fake.sessions.set(id, {
      ...session,
      amount_total: amount,
      client_reference_id: form.client_reference_id,
      metadata: { paymentId: form['metadata[paymentId]'] },
    });
    return [200, fake.sessions.get(id)];
  }

  function answer(method, path, form) {
    const [, kind, id, action] = path.match(/^\/v1\/(checkout\/sessions|\w+)\/?(\w*)\/?(\w*)/);
    if (kind === 'checkout/sessions' && !id) return createSession(form);
    if (kind === 'checkout/sessions' && action !== 'expire') return [200, current(id)];
    if (kind === 'checkout/sessions')
      return current(id).status === 'open'
        ? [200, expire(current(id))]
        : refuse('Only an open session can expire');
    if (kind === 'refunds') {
      const session = fake.charges().find(({ payment_intent }) => payment_intent.id === form.payment_intent);
      if (!session || session.payment_intent.latest_charge.refunded)
        return refuse('Nothing to refund', { code: 'charge_already_refunded' });
      fake.refund(session);
      return [200, { id: `re_${++serial}`, status: 'succeeded' }];
    }
    if (kind === 'accounts' && method === 'POST' && !id) {
      if (form.country === 'AQ') return refuse('Unsupported country', { param: 'country' });
      const account = { id: `acct_${++serial}`, charges_enabled: false };
      return [200, fake.accounts.set(account.id, account).get(account.id)];
    }
    if (kind === 'accounts')
      return [200, action ? { url: `https://connect.example/dashboard/${id}` } : fake.accounts.get(id)];
    if (kind === 'account_links') return [200, { url: `https://connect.example/onboarding/${form.account}` }];
    return [
      200,
      { available: [{ currency: 'eur', amount: 1500 }], pending: [{ currency: 'isk', amount: 300_000 }] },
    ];
  }

  const server = createServer(async (request, response) => {
    const [body, key] = [await text(request), request.headers['idempotency-key']];
    const form = Object.fromEntries(new URLSearchParams(body));
    fake.requests.push({ path: request.url, form, headers: request.headers });
    const send = ([status, json]) =>
      response
        .writeHead(status, { 'content-type': 'application/json', 'stripe-should-retry': 'false' })
        .end(JSON.stringify(json));
    if (fake.fault !== 'down' && !(key && replies.has(key)))
      replies.set(key, { body, reply: structuredClone(answer(request.method, request.url, form)) });
    if (fake.fault) return send([504, { error: { type: 'api_error', message: 'Timed out' } }]);
    send(
      replies.get(key).body === body
        ? replies.get(key).reply
        : [400, { error: { type: 'idempotency_error', message: 'Other parameters' } }],
    );
  });
  fake.close = () => server.close();
  fake.start = async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
      secretKey: 'sk_test_fake',
      webhookSecrets: ['whsec_other', SECRET],
      feePercent: 5,
      url: `http://127.0.0.1:${server.address().port}`,
    };
  };
  return fake;
}
