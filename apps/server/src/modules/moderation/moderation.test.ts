import { writeFileSync } from 'node:fs';
import { join as joinPath } from 'node:path';
import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../../test/databases';
import { create, inbox, join, near, show } from '../../../test/events';
import { uploadPhoto } from '../../../test/photos';
import {
  block,
  comment,
  direct,
  feedOf,
  follow,
  history,
  post,
  report,
  say,
  showPost,
  verify,
} from '../../../test/social';
import { PASSWORD, refusal, setUpWorld } from '../../../test/world';
import { readConfig } from '../../platform/config';
import { setModerator } from '../accounts';

const world = setUpWorld(() => {
  const WORD_FILTER_FILE = joinPath(scratchFolder(), 'words.txt');
  writeFileSync(WORD_FILTER_FILE, '\ufeff# Words, that we refuse\r\nBlaggard\r\n\r\n  own goal ; rotter\r\n');
  return { env: { WORD_FILTER_FILE, OPERATOR_NAME: 'Example Sports', CONTACT_EMAIL: 'help@example.org' } };
});
const { moderation, people } = contract;

async function cast() {
  const [moderator, author, ...others] = await world.members('Moderator', 'Author', 'R1', 'R2', 'R3', 'R4');
  await verify(world, moderator);
  await setModerator(world.db, moderator.email, true);
  const decide = (action, targetType, { id }, note) =>
    moderator.call(moderation.decide, { body: { action, targetType, targetId: id, note } });
  return { moderator, author, others, decide };
}

test('three distinct accounts hide a post from all but its author, even when they report at once', async () => {
  const { author, others } = await cast();
  await follow(others[3], author);
  const made = await post(author);
  for (let n = 0; n < 3; n++) await report(others[0], 'post', made);
  expect(await feedOf(others[3])).toHaveLength(1);

  await Promise.all([report(others[1], 'post', made), report(others[2], 'post', made)]);
  expect([await feedOf(others[3]), (await refusal(showPost(others[3], made))).status]).toEqual([[], 404]);
  expect([(await showPost(author, made)).hidden, (await inbox(author))[0].kind]).toEqual([
    true,
    'post_hidden',
  ]);
  expect((await refusal(report(author, 'post', made))).status).toBe(400);
});

test('a restored post is not hidden again by the same reporters', async () => {
  const { moderator, author, others, decide } = await cast();
  const made = await post(author, { mediaKeys: [(await uploadPhoto(author)).key] });
  for (const person of others.slice(0, 3)) await report(person, 'post', made);
  await author.call(contract.feed.edit, { params: { id: made.id }, body: { text: 'Harmless now' } });
  await block(author, moderator);
  const [open] = (await moderator.call(moderation.queue)).items;
  expect(open).toMatchObject({
    id: made.id,
    excerpt: 'Good game',
    reportCount: 3,
    reasons: ['Spam'],
    author: { id: author.id },
  });
  expect((await fetch(open.media[0].url)).status).toBe(200);

  await decide('restore', 'post', made);
  expect((await refusal(decide('remove', 'post', made))).code).toBe('already_decided');
  for (const person of others) await report(person, 'post', made);
  expect([(await showPost(others[0], made)).hidden, (await inbox(author))[0].kind]).toEqual([
    false,
    'post_restored',
  ]);
  expect((await moderator.call(moderation.queue)).items).toMatchObject([{ reportCount: 1 }]);
});

test('each kind of thing can be removed, with a record, and its author is told why', async () => {
  const {
    moderator,
    author,
    others: [reporter],
    decide,
  } = await cast();
  const [host, thread] = [await post(reporter), await direct(author, reporter)];
  const targets = {
    post: await post(author),
    comment: await comment(author, host),
    message: await say(author, thread, 'Rude'),
    event: await create(world, author),
    user: author,
  };
  await join(reporter, targets.event);
  for (const [type, target] of Object.entries(targets)) {
    await report(reporter, type, target);
    await decide('remove', type, target, 'Against the terms');
  }

  expect([
    await feedOf(author),
    (await showPost(reporter, host)).commentCount,
    await history(reporter, thread),
    (await near(reporter)).items,
  ]).toEqual([[], 0, [], []]);
  expect((await reporter.call(people.get, { params: { id: author.id } })).displayName).toBe('Member');
  expect((await inbox(reporter))[0].kind).toBe('event_cancelled');
  expect(
    (await inbox(author)).filter(
      ({ kind, excerpt }) => kind === 'content_removed' && excerpt === 'Against the terms',
    ),
  ).toHaveLength(5);
  expect((await moderator.call(moderation.record)).items).toMatchObject(
    Object.keys(targets)
      .reverse()
      .map((targetType) => ({ targetType, action: 'remove', moderatorName: 'Moderator' })),
  );
});

test('a suspended person is signed out, hidden, mailed and out of their events, until it is lifted', async () => {
  const {
    moderator,
    author,
    others: [reporter, waiting],
    decide,
  } = await cast();
  await verify(world, author);
  await follow(reporter, author);
  const [bad, hosted, joined] = [
    await post(author),
    await create(world, author),
    await create(world, reporter, { capacity: 2 }),
  ];
  await post(author, { text: 'Fine' });
  for (const [person, event] of [
    [reporter, hosted],
    [author, joined],
    [waiting, joined],
  ])
    await join(person, event);
  await report(reporter, 'post', bad);
  await decide('suspend', 'post', bad, 'Repeated spam');
  const signIn = () =>
    world.anyone(contract.auth.signIn, { body: { email: author.email, password: PASSWORD } });

  expect([(await refusal(author.call(people.me))).status, (await refusal(signIn())).code]).toEqual([
    401,
    'suspended',
  ]);
  expect([
    await feedOf(reporter),
    (await inbox(reporter))[0].kind,
    (await show(waiting, joined)).myStatus,
  ]).toEqual([[], 'event_cancelled', 'joined']);
  expect((await world.mailsTo(author.email)).at(-1)).toMatch(
    /suspended[\s\S]*Repeated spam[\s\S]*help@example.org/,
  );

  await moderator.call(moderation.reinstate, { params: { id: author.id } });
  expect([(await signIn()).userId, await feedOf(reporter)]).toEqual([author.id, ['Fine']]);
});

test("only moderators moderate, none their own case, and nobody reports what they can't see", async () => {
  const { moderator, author, others, decide } = await cast();
  const own = await post(moderator);
  await report(author, 'post', own);
  const input = {
    params: { id: author.id },
    body: { targetType: 'post', targetId: own.id, action: 'remove' },
  };
  for (const route of [moderation.queue, moderation.record])
    expect((await refusal(author.call(route))).status).toBe(403);
  for (const route of [moderation.decide, moderation.reinstate])
    expect((await refusal(author.call(route, input))).status).toBe(403);
  expect((await refusal(decide('restore', 'post', own))).status).toBe(403);
  expect(
    (
      await refusal(
        report(others[0], 'message', await say(author, await direct(author, moderator), 'Private')),
      )
    ).status,
  ).toBe(404);
});

test('the word filter refuses whole words and phrases in any case or accent, wherever others would read them', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const [made, thread] = [
    await post(ada, { text: 'The trotters refuse our own goalie' }),
    await direct(ada, ben),
  ];
  const attempts = [
    () => post(ada, { text: 'You BLÄGGARD!' }),
    () => post(ada, { text: 'Well.Blag\u200bgard' }),
    () => comment(ada, made, { text: 'An own-goal' }),
    () => say(ada, thread, 'rotter'),
    () => create(world, ada, { title: 'Rotter FC' }),
    () => world.member('Rotter'),
  ];
  for (const attempt of attempts)
    expect(await refusal(attempt())).toMatchObject({
      status: 400,
      message: expect.stringContaining("isn't allowed here"),
    });
});

test('the terms, privacy and contact pages need no sign-in', async () => {
  const text = async (page) => (await world.anyone(moderation.page, { params: { page } })).text;
  expect([await text('terms'), await text('privacy'), await text('contact')]).toEqual([
    expect.stringContaining('16 or older'),
    expect.stringContaining('What is stored'),
    expect.stringMatching(/Example Sports[\s\S]*help@example.org/),
  ]);
});

test('a word list saved as UTF-16 is read, and one whose accents would be garbled stops the start', () => {
  const WORD_FILTER_FILE = joinPath(scratchFolder(), 'words.txt');
  writeFileSync(WORD_FILTER_FILE, '\ufefffälschung', 'utf16le');
  expect(readConfig('local', { WORD_FILTER_FILE }).bannedWords).toEqual(['fälschung']);
  writeFileSync(WORD_FILTER_FILE, 'fälschung', 'latin1');
  expect(() => readConfig('local', { WORD_FILTER_FILE })).toThrow(/WORD_FILTER_FILE.*not UTF-8/);
});
