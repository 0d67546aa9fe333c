import { contract } from '@fieldday/core';
import { expect, hostEvent, member, test, WIDE } from './people';
import { photos } from './photos';

const { chat, follows, events } = contract;

async function write(person, text) {
  await person.fill({ Message: text });
  await person.press('Send');
}

async function friends() {
  const [ada, ben] = [await member('Ada Example'), await member('Ben Example')];
  await ben.call(follows.follow, { params: { id: ada.id } });
  const { id } = await ada.call(chat.openDirect, { body: { userId: ben.id } });
  const texts = async () =>
    (await ben.call(chat.messages, { params: { id } })).items.map(({ text }) => text).reverse();
  return { ada, ben, id, texts };
}

test("two browsers chat live: a stranger's request, typing, read marks, a photo and the unread badge", async ({
  browse,
}) => {
  const [adas, bens] = [await member('Ada Example'), await member('Ben Example')];
  const [ada, ben] = [await browse(adas, `people/${bens.id}`), await browse(bens, 'feed', WIDE)];
  await ada.press('Message');
  await write(ada, 'Fancy a game?');
  await ada.sees(/Sent$/);

  await ben.press('Chats, 1 unread', 'tab');
  await ben.press('Requests (1)', 'radio');
  await ben.press(/^Ada Example, 1 unread/);
  await ben.press('Accept');
  await ada.sees(/Read$/);
  await ben.field('Message').pressSequentially('Yes');
  await ada.sees('Ben Example is typing…');
  await ben.page.keyboard.press('Enter');
  await ada.sees('Yes');
  await ben.sees(/Read$/);

  await ada.choose('Send a photo', (await photos())[1]);
  await expect(ben.page.getByTestId('message').locator('img[src*="size=full"]')).toHaveJSProperty(
    'naturalHeight',
    900,
  );
  await expect(ben.control('Chats', 'tab')).toBeVisible();
});

test('messages written offline survive a reload and arrive once, in order, even when a reply is lost', async ({
  browse,
}) => {
  const { ada: account, ben, id, texts } = await friends();
  await ben.call(chat.send, { params: { id }, body: { text: 'earlier' } });
  await account.call(chat.change, { params: { id }, body: { accepted: true } });
  const ada = await browse(account, `chats/${id}`);
  await ada.kept('"seq":1');

  await ada.loseServer();
  for (const text of ['one', 'two']) await write(ada, text);
  await expect(ada.page.getByTestId('pending')).toHaveCount(2);
  await ada.page.reload();
  await expect(ada.page.getByTestId('pending')).toHaveText([/one.*Waiting/, /two.*Waiting/]);
  await ada.sees('earlier');

  // The server stores the first, but its reply never arrives.
  await ada.page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await ada.regainServer();
  await expect(ada.page.getByTestId('pending')).toHaveCount(0, { timeout: 60_000 });
  await expect(ada.page.getByTestId('message')).toHaveCount(3);
  expect(await texts()).toEqual(['earlier', 'one', 'two']);
});

test('signing out clears what was cached, and what is unsent waits for that account alone', async ({
  browse,
}) => {
  const { ada: account, id, texts } = await friends();
  const ada = await browse(account, `chats/${id}`);
  await ada.kept('Ben Example');
  await ada.page.route('**/messages', (route) => route.abort());
  await write(ada, 'Later');
  await ada.sees('Waiting to send');
  await ada.go('settings');
  await ada.press(/^Sign out/);
  await ada.press('Sign out of this device');
  await ada.page.unroute('**/messages');

  await ada.signIn(await member('Cy Example'));
  expect(await ada.kept('Cy Example')).not.toMatch(/Ben Example|Ada Example/);
  await ada.go('settings/outbox');
  await ada.sees('Everything is sent');
  expect(await texts()).toEqual([]);

  await ada.go('settings');
  await ada.press(/^Sign out/);
  await ada.press('Sign out of this device');
  await ada.signIn(account);
  await expect.poll(texts).toEqual(['Later']);
});

test('leaving an event closes its chat at once, and a message that is refused is kept with the reason', async ({
  browse,
}) => {
  const [host, account] = [await member('Hal Host'), await member('Ada Example')];
  const params = { id: (await hostEvent(host)).id };
  const ada = await browse(account, `events/${params.id}`);
  await ada.press('Join');
  await ada.press('Event chat');
  await ada.page.route('**/messages', (route) => route.abort());
  await write(ada, 'Running late');
  await ada.sees('Waiting to send');

  await account.call(events.leave, { params });
  await ada.sees('Not available');
  await ada.page.unroute('**/messages');
  await ada.go('settings/outbox');
  await ada.sees('Refused');
  await ada.sees('Running late');
  await ada.press('Discard');
  await ada.press('Yes, discard it');
  await ada.sees('Everything is sent');
});

test('after a lost socket a long gap is caught up by sequence, and history pages back to the start', async ({
  browse,
}) => {
  const { ada: adas, ben: bens, id } = await friends();
  const say = (n) => adas.call(chat.send, { params: { id }, body: { text: `m${n}` } });
  for (let n = 1; n <= 55; n++) await say(n);
  const ben = await browse(bens, 'feed');
  let [cut, socket] = [false, undefined];
  await ben.page.routeWebSocket('**/socket', (route) => {
    socket = route;
    if (cut) route.close();
    else route.connectToServer();
  });
  await ben.go(`chats/${id}`);
  await ben.sees('m55');

  cut = true;
  await socket.close();
  for (let n = 56; n <= 120; n++) await say(n);
  cut = false;
  await ben.sees('m120');

  const seen = new Set();
  await ben.page.mouse.move(200, 400);
  await expect
    .poll(
      async () => {
        for (const text of await ben.page.getByTestId('message').allInnerTexts())
          seen.add(text.split('\n')[0]);
        await ben.page.mouse.wheel(0, -600);
        return seen.size;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBe(120);
});
