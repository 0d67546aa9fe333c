import { contract } from '@fieldday/core';

const { follows, feed, chat, people, moderation } = contract;

export const follow = (person, { id }) => person.call(follows.follow, { params: { id } });
export const block = (person, { id }) => person.call(people.block, { params: { id } });
export const settings = (person, body) => person.call(people.saveSettings, { body });
export const post = (author, body = {}) => author.call(feed.create, { body: { text: 'Good game', ...body } });
export const showPost = (person, { id }) => person.call(feed.get, { params: { id } });
export const like = (person, { id }) => person.call(feed.like, { params: { id } });
export const comment = (person, { id }, body = {}) =>
  person.call(feed.comment, { params: { id }, body: { text: 'Well played', ...body } });
export const feedOf = async (person) => (await person.call(feed.home)).items.map(({ text }) => text);
export const direct = (person, { id }) => person.call(chat.openDirect, { body: { userId: id } });
export const eventThread = (person, { id }) => person.call(chat.openForEvent, { params: { id } });
export const say = (person, { id }, text, body = {}) =>
  person.call(chat.send, { params: { id }, body: { text, ...body } });
export const showThread = (person, { id }) => person.call(chat.get, { params: { id } });
export const history = async (person, { id }, query) =>
  (await person.call(chat.messages, { params: { id }, query })).items;
export const report = (person, targetType, { id }) =>
  person.call(moderation.report, { body: { targetType, targetId: id, reason: 'Spam' } });

export async function verify(world, { email }) {
  const token = (await world.mailsTo(email))[0].match(/verify-email\/(\S+)/)[1];
  await world.anyone(contract.auth.verifyEmail, { body: { token } });
}
