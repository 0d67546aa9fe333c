export { ChatsButton, ChatsScreen, ThreadScreen, ThreadView } from './chat-screens';
export { useChatUpdates, useOpenThread, useUnreadChats } from './queries';
