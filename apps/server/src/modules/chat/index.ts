import type { Module } from '../../platform/module';
import { personalData } from './personal-data';
import { relayTyping } from './presence';
import { endpoints } from './routes';

export { deleteGroups, type Group, hasGroup, openGroup, setGroupMembers } from './groups';
export { maySeeMessage, reportableMessages } from './removal';
export { getThread } from './threads';

export const chatModule: Module = {
  endpoints,
  personalData,
  async onSocketMessage(ctx, viewerId, message) {
    if (message.type === 'typing') await relayTyping(ctx, viewerId, message.threadId);
  },
};
