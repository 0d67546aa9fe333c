import { type ReactNode, useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { IconButton } from './button';
import { messageOf } from './error-message';
import { Row } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { themed } from './theme';
import { FLOATING, RADIUS, SPACE, TARGET } from './tokens';

interface Toast {
  text: string;
  action?: { label: string; onPress(): void } | undefined;
}

const useToast = create<{ shown?: Toast | undefined }>(() => ({}));
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));
const hide = (): void => useToast.setState({ shown: undefined });

export function toast(text: string, action?: Toast['action']): void {
  useToast.setState({ shown: { text, action } });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toastError = (error: unknown): void => toast(messageOf(error));

/** The app has one, and so has each sheet, which would hide the app's. The last to be mounted shows the toast. */
export function ToastHost({ atTop = false }: { atTop?: boolean }): ReactNode {
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useHosts(({ ids }) => ids.at(-1) === id) && <ToastPlace atTop={atTop} />;
}

function ToastPlace({ atTop }: { atTop: boolean }): ReactNode {
  const styles = useStyles();
  const shown = useToast((state) => state.shown);
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(hide, shown.action ? 10_000 : 5000);
    return () => clearTimeout(timer);
  }, [shown]);

  function act(): void {
    hide();
    shown?.action?.onPress();
  }
  return (
    <View
      role="status"
      testID="toast"
      style={[styles.place, atTop ? { top: top + SPACE.xl } : { bottom: bottom + 88 }]}
    >
      {shown && (
        <Row gap="xs" style={styles.toast}>
          <Text variant="small" color="onBoard" style={styles.text}>
            {shown.text}
          </Text>
          {shown.action && (
            <Tap onPress={act} style={styles.action}>
              <Text variant="smallStrong" color="amber">
                {shown.action.label}
              </Text>
            </Tap>
          )}
          <IconButton icon="close" label="Dismiss" color="onBoardQuiet" onPress={hide} />
        </Row>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  place: {
    position: 'absolute',
    left: SPACE.l,
    right: SPACE.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...FLOATING,
    width: '100%',
    maxWidth: 440,
    paddingLeft: SPACE.l,
    borderRadius: RADIUS,
    borderLeftWidth: 3,
    borderColor: colors.amber,
    backgroundColor: colors.boardRule,
  },
  text: { flex: 1, paddingVertical: SPACE.m },
  action: { minHeight: TARGET, paddingHorizontal: SPACE.s, justifyContent: 'center' },
}));
