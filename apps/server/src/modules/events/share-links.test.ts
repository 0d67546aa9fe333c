import { contract } from '@fieldday/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cancel, create, edit, join, leave, near, shareToken, show } from '../../../test/events';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { events } = contract;
const open = (person, token) => person.call(events.openShared, { params: { token } });
const revoke = (person, { id }) => person.call(events.revokeShareLink, { params: { id } });

test('a link shows the event to someone signed out, and names nobody', async () => {
  const [host, ada] = await world.members('Hostess', 'Adalbert');
  const event = await create(world, host);
  await join(ada, event);
  const token = await shareToken(ada, event);
  expect(await shareToken(host, event)).toBe(token);

  const shared = await world.anyone(events.shared, { params: { token } });
  expect(shared).toMatchObject({ title: 'Five-a-side', joinedCount: 2 });
  const page = await (await world.anyone(events.sharedPage, { params: { token } })).text();
  for (const secret of ['Hostess', 'Adalbert', host.id, ada.id])
    expect(JSON.stringify(shared) + page).not.toContain(secret);
});

test('the preview gives the time at the place, with text as text, and a picture', async () => {
  const host = await world.member('Host');
  const title = `"><script>$&</script> <b>&`;
  const token = await shareToken(host, await create(world, host, { title, placeName: 'W'.repeat(120) }));
  const page = await (await fetch(`${world.url}/app/s/${token}`)).text();

  expect(page).toContain('content="&quot;&gt;&lt;script&gt;$&amp;&lt;/script&gt; &lt;b&gt;&amp;"');
  expect(page).not.toContain('<script>$');
  expect(page).toContain('Tue 2 Mar, 13:00');
  const picture = await (await fetch(page.match(/og:image" content="([^"]+)/)[1])).arrayBuffer();
  expect(await sharp(Buffer.from(picture)).metadata()).toMatchObject({
    format: 'png',
    width: 1200,
    height: 630,
  });
});

test('a link-only event is off the map, and closed to anyone who has not opened its link', async () => {
  const [host, guest, stranger] = await world.members('Host', 'Guest', 'Stranger');
  const event = await create(world, host, { visibility: 'link' });
  await open(guest, await shareToken(host, event));
  expect((await join(guest, event)).myStatus).toBe('joined');

  expect((await near(stranger)).items).toEqual([]);
  const params = { id: event.id };
  for (const route of [
    events.get,
    events.join,
    events.leave,
    events.participants,
    events.dates,
    events.calendar,
    events.shareLink,
    events.cancel,
  ]) {
    expect((await refusal(stranger.call(route, { params }))).status).toBe(404);
  }
  expect((await refusal(shareToken(guest, event))).status).toBe(403);
});

test('revoking a link shuts out those who only looked, keeps those who joined, and allows a new link', async () => {
  const [host, player, looker] = await world.members('Host', 'Player', 'Looker');
  const event = await create(world, host, { visibility: 'link' });
  const token = await shareToken(host, event);
  for (const person of [player, looker]) await open(person, token);
  await join(player, event);

  expect((await refusal(revoke(player, event))).status).toBe(403);
  await revoke(host, event);
  expect((await refusal(world.anyone(events.shared, { params: { token } }))).status).toBe(404);
  expect((await refusal(show(looker, event))).status).toBe(404);
  expect((await show(player, event)).myStatus).toBe('joined');
  expect(await shareToken(host, event)).not.toBe(token);
});

test('a link that anyone could take while the event was public stops working when it becomes link-only', async () => {
  const [host, stranger] = await world.members('Host', 'Stranger');
  const event = await create(world, host);
  const token = await shareToken(stranger, event);
  await edit(host, event, { visibility: 'link' });
  expect((await refusal(open(stranger, token))).status).toBe(404);
});

test("a link-only date's link opens the later dates of its series", async () => {
  const [host, guest] = await world.members('Host', 'Guest');
  const first = await create(world, host, {
    visibility: 'link',
    repeat: { everyWeeks: 1, until: '2027-03-16' },
  });
  const dates = (await host.call(events.dates, { params: { id: first.id } })).items;
  await open(guest, await shareToken(host, dates[1]));
  const seen = await guest.call(events.dates, { params: { id: dates[1].id } });
  expect(seen.items.map(({ id }) => id)).toEqual([dates[1].id, dates[2].id]);
});

async function sharedSeries(visibility) {
  const [host, guest] = await world.members('Host', 'Guest');
  const first = await create(world, host, { visibility, repeat: { everyWeeks: 1, until: '2027-03-16' } });
  const dates = (await host.call(events.dates, { params: { id: first.id } })).items;
  return { host, guest, dates, token: await shareToken(host, first) };
}

test.each([0, 1])(
  'stopping the link on date %i of a link-only series closes every date, also to someone who left',
  async (n) => {
    const { host, guest, dates, token } = await sharedSeries('link');
    await open(guest, token);
    await join(guest, dates[1]);
    await leave(guest, dates[1]);
    await revoke(host, dates[n]);
    expect((await refusal(open(guest, token))).status).toBe(404);
    for (const date of dates) expect((await refusal(join(guest, date))).status).toBe(404);
  },
);

test("once its own date is off, a series' link leads to the next one that it may show", async () => {
  const closed = await sharedSeries('link');
  const { host, guest } = closed;
  await cancel(host, closed.dates[0]);
  expect((await world.anyone(events.shared, { params: { token: closed.token } })).id).toBe(
    closed.dates[1].id,
  );
  expect((await open(guest, closed.token)).id).toBe(closed.dates[1].id);

  const first = await create(world, host, { repeat: { everyWeeks: 1, until: '2027-03-16' } });
  const dates = (await host.call(events.dates, { params: { id: first.id } })).items;
  const token = await shareToken(guest, first);
  await edit(host, dates[1], { visibility: 'link' });
  await cancel(host, first);
  expect((await world.anyone(events.shared, { params: { token } })).id).toBe(dates[2].id);
});
