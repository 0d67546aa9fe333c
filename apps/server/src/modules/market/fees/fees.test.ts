import { contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { addTeam, changeEntry, clubOfTwo, enrol, entryOf, joinClub, verify } from '../../../../test/clubs';
import { inbox } from '../../../../test/events';
import { pay, showOrder } from '../../../../test/market';
import { refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const { fees, clubs } = contract;

const askFee = (staff, { id }, fields) =>
  staff.call(fees.create, {
    params: { id },
    body: { title: 'Season fee', amountCents: 6000, currency: 'EUR', dueDate: '2027-04-01', ...fields },
  });
const at = (fee, entry) => ({ params: { id: fee.id, memberId: entry.id } });
const record = (staff, fee, entry, state) => staff.call(fees.record, { ...at(fee, entry), body: { state } });
const payers = async (staff, { id }) =>
  Object.fromEntries(
    (await staff.call(fees.payers, { params: { id } })).items.map(({ name, paid }) => [name, paid]),
  );

test('members pay by card, staff record cash, and only the rest are reminded', async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  await joinClub(member, club, { juniorName: 'Kid' });
  const [cash] = [
    await enrol(owner, club, { name: 'Cash', email: 'cash@example.org' }),
    await enrol(owner, club, { name: 'Late', email: 'late@example.org' }),
  ];
  const fee = await askFee(owner, club);
  const [{ mine, askedCount }] = (await member.call(fees.list, { params })).items;
  expect([mine.map(({ name }) => name), askedCount]).toEqual([['Ana', 'Kid'], 0]);
  for (const entry of mine) {
    const placed = await member.call(fees.order, at(fee, entry));
    expect((await member.call(fees.order, at(fee, entry))).id).toBe(placed.id);
    expect(await pay(member, placed)).toMatchObject({
      status: 'fulfilled',
      amountCents: 6000,
      sellerId: owner.id,
      title: 'Example Rovers: Season fee',
    });
  }
  await record(owner, fee, cash, 'cash');
  await record(owner, fee, cash, 'cash');
  await record(owner, fee, await entryOf(owner, club, 'Max'), 'waived');
  expect(await payers(owner, fee)).toEqual({ Ana: 'card', Cash: 'in_person', Kid: 'card', Late: null });
  expect((await refusal(record(owner, fee, mine[0], 'cash'))).code).toBe('already_paid');

  const remind = () => owner.call(fees.remind, { params: { id: fee.id } });
  expect(await remind()).toEqual({ count: 1 });
  expect((await refusal(remind())).status).toBe(429);
  const reminders = async (address) =>
    (await world.mailsTo(address)).filter((mail) => mail.includes('Reminder')).length;
  expect([await reminders('late@example.org'), await reminders('cash@example.org')]).toEqual([1, 0]);
  expect((await inbox(member)).filter(({ kind }) => kind.startsWith('fee'))).toMatchObject([
    { kind: 'fee_requested', excerpt: 'Season fee: €60.00, due 1 April 2027' },
  ]);
});

test("a team's fee asks only its players, and members see and change nothing of others", async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  const outsider = await world.member('Out');
  const team = await addTeam(owner, club, 'First');
  const player = await enrol(owner, club, { name: 'Player', teamIds: [team.id] });
  const fee = await askFee(owner, club, { teamId: team.id });
  expect([await payers(owner, fee), (await member.call(fees.list, { params })).items]).toEqual([
    { Player: null },
    [],
  ]);
  const statuses = async (person) =>
    Promise.all(
      [
        payers(person, fee),
        record(person, fee, player, 'cash'),
        person.call(fees.order, at(fee, player)),
        askFee(person, club),
      ].map(async (call) => (await refusal(call)).status),
    );
  expect([await statuses(member), await statuses(outsider)]).toEqual([
    [403, 403, 404, 403],
    [404, 404, 404, 403],
  ]);
});

test('cash closes an open card order, a payment taken back is refunded, and a paid fee cannot be withdrawn', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const [fee, entry] = [await askFee(owner, club), await entryOf(owner, club, 'Ana')];
  const open = await member.call(fees.order, at(fee, entry));
  await record(owner, fee, entry, 'cash');
  expect(await pay(member, open)).toMatchObject({ status: 'fulfilled', method: 'in_person' });
  await record(owner, fee, entry, 'unpaid');

  world.advance(40 * DAY_MS);
  const paid = await pay(member, await member.call(fees.order, at(fee, entry)));
  const withdraw = () => owner.call(fees.delete, { params: { id: fee.id } });
  expect((await refusal(withdraw())).code).toBe('fee_paid');
  await record(owner, fee, entry, 'unpaid');
  await withdraw();
  await world.jobsDone();
  expect([
    (await showOrder(member, paid)).status,
    await world.db.selectFrom('testCharges').select('state').execute(),
  ]).toEqual(['refunded', [{ state: 'refunded' }]]);
});

test('cash paid before having an account still counts afterwards, also once that person has left', async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  const listed = await enrol(owner, club, { name: 'Ana on paper', email: member.email });
  const fee = await askFee(owner, club);
  await record(owner, fee, listed, 'cash');
  await verify(world, member);
  await joinClub(member, club);
  const [{ mine }] = (await member.call(fees.list, { params })).items;
  expect(mine).toMatchObject([{ paid: 'in_person' }]);
  await changeEntry(owner, mine[0], { status: 'removed' });
  expect((await owner.call(fees.list, { params })).items).toMatchObject([{ askedCount: 2, paidCount: 1 }]);
  await owner.call(clubs.delete, { params });
  expect((await member.call(contract.orders.list)).items).toMatchObject([{ status: 'fulfilled' }]);
});
