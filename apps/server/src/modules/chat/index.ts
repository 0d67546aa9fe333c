import type { Module } from '../../platform/module';
import { personalData } from './personal-data';
import { relayTyping } from './presence';
import { endpoints } from './routes';

export { NEW_CHATS } from './direct';
export { deleteGroups, type Group, groupSubjects, hasGroup, openGroup, setGroupMembers } from './groups';
export { maySeeMessage, reportableMessages } from './removal';
export { sendMessage } from './send';
export { getThread } from './threads';

export const chatModule: Module = {
  endpoints,
  personalData,
  async onSocketMessage(ctx, viewerId, message) {
    if (message.type === 'typing') await relayTyping(ctx, viewerId, message.threadId);
  },
};
export { closeCoachThread, openCoachThread, threadWith } from './coach-threads';
