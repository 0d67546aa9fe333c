import { type ClientMessage, contract, type ServerMessage } from '@fieldday/core';
import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { SERVER_URL } from '@/platform/server-url';
import { api } from './api';
import { useConnection } from './connection';
import { flushOutbox, useOutbox } from './outbox';
import { refresh, refreshEverything } from './reads';
import { forgetSession, useSession } from './session';
import { type LiveSocket, openSocket } from './socket';

const PROBE_MS = 4000;

const listeners = new Set<(message: ServerMessage) => void>();

export function useServerMessage(listener: (message: ServerMessage) => void): void {
  const hear = useEffectEvent(listener);
  useEffect(() => {
    listeners.add(hear);
    return () => void listeners.delete(hear);
  }, []);
}

/** Any call tells `useConnection` how it went; this is the cheapest. */
const probe = (): void => void api(contract.system.health).catch(() => undefined);

let socket: LiveSocket | undefined;

export const sendOverSocket = (message: ClientMessage): void => socket?.send(message);

export const useInForeground = (): boolean =>
  useSyncExternalStore(watchFocus, () => focusManager.isFocused());

const watchFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** Keeps the socket open, watches the connection, and catches up after each gap. Mounted once. */
export function useLiveConnection(): void {
  const token = useSession(({ session }) => session?.token);
  const reachable = useConnection((connection) => connection.reachable);

  useEffect(() => {
    if (!token) return;
    let missedSomething = false;
    socket = openSocket(SERVER_URL, token, {
      onMessage(message) {
        if (message.type === 'ready' && missedSomething) refreshEverything();
        // A message may have come between the first fetch and the first connection.
        else if (message.type === 'ready')
          refresh(contract.chat.messages, contract.chat.unread, contract.notifications.list);
        for (const listener of listeners) listener(message);
      },
      onLost() {
        missedSomething = true;
        probe();
      },
      onSignedOut: () => void forgetSession({ revoked: true }),
    });
    return () => {
      socket?.close();
      socket = undefined;
    };
  }, [token]);

  useEffect(() => {
    if (reachable) return;
    const timer = setInterval(probe, PROBE_MS);
    return () => {
      clearInterval(timer);
      socket?.wake();
      refreshEverything();
    };
  }, [reachable]);

  const waiting = useOutbox(({ items }) => items.some(({ refusal }) => !refusal));
  useEffect(() => {
    if (!token) return;
    void flushOutbox();
    // A server that answers may still be too busy to take a write.
    const timer = waiting && reachable ? setInterval(flushOutbox, 4 * PROBE_MS) : undefined;
    return () => clearInterval(timer);
  }, [token, waiting, reachable]);

  useEffect(() => {
    const network = addNetworkStateListener(probe);
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') socket?.wake();
    });
    return () => {
      network.remove();
      appState.remove();
    };
  }, []);
}
