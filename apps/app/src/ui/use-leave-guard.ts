import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { ask } from './ask';

export const confirmDiscard = (): Promise<unknown> =>
  ask({
    title: 'Discard your changes?',
    text: "What you entered hasn't been saved.",
    answers: { discard: 'Discard' },
    dismiss: 'Keep editing',
  });

/** Asks before unsaved typing is lost. Call what it returns before leaving on purpose, as after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);

  return () => {
    released.current = true;
  };
}
