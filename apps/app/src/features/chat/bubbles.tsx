import type { Message, Thread } from '@fieldday/core';
import { isPair } from '@fieldday/core';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { discardQueued, type Queued, retryQueued } from '@/data/outbox';
import { reportItem } from '@/features/moderation';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Gallery } from '@/ui/gallery';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { LinkedText } from '@/ui/linked-text';
import { MenuSheet } from '@/ui/menu';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { themed } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';

interface Props {
  message: Message;
  /** The one above it, if that is loaded. */
  earlier: Message | undefined;
  thread: Thread;
  mine: boolean;
  /** Set on one's own latest message. */
  status: string | undefined;
}

export function Bubble({
  message: { id, sender, text, image, createdAt },
  earlier,
  thread,
  mine,
  status,
}: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const [menu, setMenu] = useState(false);
  const time = format.local(createdAt);
  const newDay = !earlier || !format.local(earlier.createdAt).hasSame(time, 'day');
  const footnote = [format.clock(time), status].filter(Boolean).join(' · ');
  const inGroup = !mine && !isPair(thread.kind);
  const named = inGroup && (newDay || earlier?.sender.id !== sender.id);
  return (
    <Column style={styles.line}>
      {newDay && (
        <Text variant="label" color="quiet" center style={styles.day}>
          {format.day(time)}
        </Text>
      )}
      <Row style={[styles.side, mine && styles.right]}>
        {inGroup && <View style={styles.face}>{named && <Avatar person={sender} size={32} />}</View>}
        <View testID="message" style={[styles.bubble, mine && styles.mine, image && styles.pictured]}>
          {image && <Gallery media={[image]} />}
          <View style={styles.words}>
            {named && (
              <Text variant="smallStrong" color="accent" numberOfLines={1}>
                {sender.displayName}
              </Text>
            )}
            {text ? (
              <Text selectable>
                <LinkedText text={text} />
              </Text>
            ) : null}
            <Tap
              aria-label={`${footnote}, options`}
              onPress={() => setMenu(true)}
              hitSlop={SPACE.m}
              style={[styles.time, styles.options]}
            >
              <Text variant="small" color="quiet" style={{ fontSize: 12 }}>
                {footnote}
              </Text>
              <Icon name="dots-horizontal" size={16} color="quiet" />
            </Tap>
          </View>
        </View>
      </Row>
      {menu && (
        <MenuSheet
          title="Message"
          onClose={() => setMenu(false)}
          items={[
            text !== '' && { icon: 'content-copy', title: 'Copy text', onPress: () => setStringAsync(text) },
            !mine && reportItem('message', id),
          ]}
        />
      )}
    </Column>
  );
}

export function PendingBubble({ item: { id, text, refusal } }: { item: Queued }): ReactNode {
  const styles = useStyles();
  return (
    <Row style={[styles.line, styles.side, styles.right]}>
      <View testID="pending" style={[styles.bubble, styles.words, styles.pending]}>
        <Text>{text}</Text>
        <Row gap="xs" style={styles.time}>
          <Icon
            name={refusal ? 'alert-circle' : 'clock-outline'}
            size={14}
            color={refusal ? 'danger' : 'quiet'}
          />
          <Text variant="small" color={refusal ? 'danger' : 'quiet'}>
            {refusal ? `Not sent. ${refusal}` : 'Waiting to send'}
          </Text>
        </Row>
        {refusal && (
          <Row>
            <Button kind="plain" label="Try again" onPress={() => retryQueued(id)} />
            <Button kind="plain" label="Discard" onPress={() => discardQueued(id)} />
          </Row>
        )}
      </View>
    </Row>
  );
}

const useStyles = themed((colors) => ({
  line: { paddingHorizontal: SPACE.m, paddingVertical: 3 },
  day: { paddingVertical: SPACE.m },
  side: { alignItems: 'flex-start' },
  right: { justifyContent: 'flex-end' },
  face: { width: 32 },
  bubble: {
    maxWidth: '80%',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  mine: { backgroundColor: colors.accentWash, borderColor: colors.accentWash },
  pending: { borderStyle: 'dashed', borderColor: colors.edge },
  pictured: { width: 280 },
  words: { paddingHorizontal: SPACE.m, paddingVertical: 6 },
  options: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  time: { alignSelf: 'flex-end' },
}));
