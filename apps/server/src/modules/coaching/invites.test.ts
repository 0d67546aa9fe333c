import { contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { clientsOf, link, pair, subscribe } from '../../../test/coaching';
import { block, direct, say } from '../../../test/social';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { coaching, chat } = contract;
const redeem = (person, code) => person.call(coaching.redeem, { body: { code } });

test('a free account meets the paywall, and a Pro one an empty list', async () => {
  const cleo = await world.member('Cleo');
  for (const route of [coaching.clients, coaching.invite])
    expect(await refusal(cleo.call(route))).toMatchObject({ status: 403, code: 'plan_required' });
  await subscribe(cleo);
  expect(await clientsOf(cleo)).toEqual([]);
});

test('a code, typed any way, makes a client at 0 % and a coach thread that keeps their enquiry', async () => {
  const [cleo, ana] = await world.members('Cleo', 'Ana');
  await subscribe(cleo);
  await say(ana, await direct(ana, cleo), 'Do you have room?');
  const { code } = await cleo.call(coaching.invite);
  expect(await ana.call(coaching.previewInvite, { body: { code } })).toMatchObject({
    coach: { id: cleo.id },
  });
  await redeem(ana, ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());

  expect(await clientsOf(cleo)).toMatchObject([
    { userId: ana.id, adherencePercent: 0, unreadCount: 1, attention: ['message'] },
  ]);
  for (const [person, title] of [
    [cleo, 'Ana'],
    [ana, 'Cleo'],
  ])
    expect((await person.call(chat.threads)).items).toMatchObject([
      { kind: 'coach', title, isRequest: false, lastMessage: { text: 'Do you have room?' } },
    ]);
});

test('a code works once, for seven days, and until it is revoked', async () => {
  const [cleo, ana, bo] = await world.members('Cleo', 'Ana', 'Bo');
  await subscribe(cleo);
  const [used, revoked, old] = [
    await cleo.call(coaching.invite),
    await cleo.call(coaching.invite),
    await cleo.call(coaching.invite),
  ];
  await cleo.call(coaching.revokeInvite, { params: { id: revoked.id } });
  world.advance(7 * DAY_MS - 1);
  expect(await redeem(ana, used.code)).toEqual(await redeem(ana, used.code));
  for (const { code } of [used, revoked])
    expect(await refusal(redeem(bo, code))).toMatchObject({ status: 404 });
  expect(await refusal(redeem(cleo, old.code))).toMatchObject({ code: 'own_invite' });
  world.advance(1);
  expect(await refusal(redeem(bo, old.code))).toMatchObject({ status: 404 });
});

test('after ten wrong codes even the right one has to wait', async () => {
  const [cleo, ana] = await world.members('Cleo', 'Ana');
  await subscribe(cleo);
  const { code } = await cleo.call(coaching.invite);
  for (let guess = 0; guess < 10; guess++)
    expect(await refusal(redeem(ana, `00000${guess}`))).toMatchObject({ status: 404 });
  expect(await refusal(redeem(ana, code))).toMatchObject({ status: 429 });
});

test("a client has one coach, and a second one's code stays unused until they leave the first", async () => {
  const { client } = await pair(world);
  const dora = await world.member('Dora');
  await subscribe(dora);
  const { code } = await dora.call(coaching.invite);
  expect(await refusal(redeem(client, code))).toMatchObject({ status: 409, code: 'has_coach' });
  await client.call(coaching.leaveCoach);
  expect(await redeem(client, code)).toMatchObject({ coach: { id: dora.id } });
});

test('a block ends the coaching and closes its thread', async () => {
  const { coach, client, threadId } = await pair(world);
  await block(client, coach);
  expect(await clientsOf(coach)).toEqual([]);
  expect(await refusal(say(coach, { id: threadId }, 'Hello?'))).toMatchObject({ status: 404 });
  expect(await refusal(link(coach, client))).toMatchObject({ status: 404 });
  expect((await client.call(contract.followUps.mine)).coaching).toBeNull();
});

test('a list of people gets a named code each, mailed to those with an address', async () => {
  const [cleo, ana] = await world.members('Cleo', 'Ana');
  await subscribe(cleo);
  const people = [{ label: 'Ana', email: 'ana@clients.example.org' }, { label: 'Bo' }];
  const { items } = await cleo.call(coaching.inviteMany, { body: { people } });
  const mails = await world.mailsTo('ana@clients.example.org');
  expect(mails).toEqual([expect.stringContaining(items[0].url)]);
  expect(mails[0]).not.toContain(items[1].code);
  await redeem(ana, items[0].code);
  expect((await cleo.call(coaching.invites)).items).toMatchObject([{ label: 'Bo' }]);
});
