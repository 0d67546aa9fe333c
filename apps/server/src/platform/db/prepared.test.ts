import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../../test/world';
import { prepared } from './prepared';

const world = setUpWorld();

test('a prepared statement is built once, and each run has its own values and time', async () => {
  let builds = 0;
  const echo = prepared(({ now }, { text }) => {
    builds++;
    return sql`select ${text}::text as some_text, ${now}::timestamptz as now, ${7}::integer as fixed`;
  });
  for (const text of ['first', "'; second"]) {
    world.advance(1000);
    expect(await echo.rows(world.server.context(), { text })).toEqual([
      { someText: text, now: world.now, fixed: 7 },
    ]);
  }
  expect(builds).toBe(1);
});

test('one that reckons with a value is refused, since the first result would stay for ever', async () => {
  const next = prepared((_, { number }) => sql`select ${number + 1}`);
  await expect(next.rows(world.server.context(), { number: 1 })).rejects.toThrow('only pass number on');
});

test('selects that are asked at once each get their own answer, and one that fails harms no other', async () => {
  const share = prepared(({ db }, { parts }) => db.selectNoFrom(sql`60 / ${parts}::integer`.as('each')));
  const asked = Array.from({ length: 42 }, (_, n) => n % 7);
  const answers = await Promise.allSettled(
    asked.map((parts) => share.rows(world.server.context(), { parts })),
  );
  expect(answers.map(({ value, reason }) => value?.[0].each ?? reason.message)).toEqual(
    asked.map((parts) => (parts ? 60 / parts : 'division by zero')),
  );
});
