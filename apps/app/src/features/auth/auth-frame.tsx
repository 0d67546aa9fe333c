import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/ui/above-keyboard';
import { Column, Row } from '@/ui/layout';
import { Floodlights, Mark } from '@/ui/pictures';
import { Text } from '@/ui/text';
import { themed, useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';

interface Props {
  title: string;
  text?: string;
  /** Leaves out the picture on a phone, where the form needs the room. */
  compact?: boolean;
  children: ReactNode;
}

/** The frame of the screens that come before the tabs. */
export function AuthFrame({ title, text, compact, children }: Props): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  const pictured = wide || !compact;
  const poster = (
    <View style={[styles.poster, wide ? styles.widePoster : pictured && styles.tallPoster]}>
      {pictured && <Floodlights />}
      <Row gap="m">
        <Mark size={wide ? 40 : 24} />
        <Text variant={wide ? 'display' : 'heading'} color="onBoard" style={styles.wordmark}>
          Fieldday
        </Text>
      </Row>
      {pictured && (
        <Text variant={wide ? 'title' : 'small'} color="onBoardQuiet" center>
          Find a game. Bring your boots.
        </Text>
      )}
    </View>
  );
  return (
    <AboveKeyboard role="main" spare={0} style={styles.frame}>
      {wide && poster}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[wide && styles.centred, { paddingBottom: bottom }]}
      >
        {!wide && poster}
        <Column gap="l" style={styles.form}>
          <Column gap="xs">
            <Text variant="title" role="heading" aria-level={1}>
              {title}
            </Text>
            {text && <Text color="quiet">{text}</Text>}
          </Column>
          {children}
        </Column>
      </ScrollView>
    </AboveKeyboard>
  );
}

const useStyles = themed((colors) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  poster: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.l, backgroundColor: colors.board },
  tallPoster: { height: 200, paddingTop: 56 },
  widePoster: { flex: 1, justifyContent: 'center', gap: SPACE.l, paddingBottom: 240 },
  wordmark: { textTransform: 'uppercase', letterSpacing: 2 },
  scroller: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  form: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xl,
  },
}));
