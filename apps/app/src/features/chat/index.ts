export { ChatsButton, ChatsScreen, ThreadScreen } from './chat-screens';
export { useChatUpdates, useOpenThread, useUnreadChats } from './queries';
