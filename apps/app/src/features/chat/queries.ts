import { contract, type Thread } from '@fieldday/core';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useServerMessage } from '@/data/live';
import { whenSent } from '@/data/outbox';
import { refresh, useRead } from '@/data/reads';
import { receive, reloadHistory } from './history';

const { chat } = contract;

/** The thread on screen, whose messages need no banner. */
export const useOpenThread = create<{ id?: string | undefined }>(() => ({}));

export const refreshThreads = (): void => refresh(chat.threads, chat.unread, chat.get);

whenSent(chat.send, (message) => receive(message.threadId, message.seq, message).then(refreshThreads));

export function useUnreadChats(): { chats: number; requests: number } {
  return useRead(chat.unread, {}).data ?? { chats: 0, requests: 0 };
}

/** Keeps threads and badges current from the socket. Mounted once. */
export function useChatUpdates(): void {
  useServerMessage((update) => {
    if (update.type === 'message') void receive(update.threadId, update.seq, update.message);
    else if (update.type === 'thread') void reloadHistory(update.threadId);
    else return;
    refreshThreads();
  });
}

/** A typist says so this often, and is taken to have stopped after twice as long. */
export const TYPING_MS = 2500;

/** Who is typing in a thread just now. */
export function useTypist({ id }: Thread): string | undefined {
  const [typing, setTyping] = useState<{ name: string }>();
  useServerMessage((update) => {
    if (update.type === 'typing' && update.threadId === id) setTyping({ name: update.name });
    if (update.type === 'message' && update.threadId === id) setTyping(undefined);
  });
  useEffect(() => {
    const timer = typing && setTimeout(() => setTyping(undefined), 2 * TYPING_MS);
    return () => clearTimeout(timer);
  }, [typing]);
  return typing?.name;
}
