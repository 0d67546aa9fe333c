import { contract, type EventDetail } from '@fieldday/core';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { SERVER_URL } from '@/platform/server-url';
import { CAN_SHARE, share } from '@/platform/sharing';
import { Button } from '@/ui/button';
import { messageOf } from '@/ui/error-message';
import { Input } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

const { shareLink, revokeShareLink, sharedCard } = contract.events;

const cardOf = (url: string): string =>
  SERVER_URL + sharedCard.path.replace(':token', url.slice(url.lastIndexOf('/') + 1));

export function ShareSheet({ event, onClose }: { event: EventDetail; onClose(): void }): ReactNode {
  const { board } = useColors();
  const params = { id: event.id };
  const link = useQuery({
    queryKey: [shareLink.path, params],
    queryFn: () => api(shareLink, { params }),
    gcTime: 0,
  });
  const [outcome, setOutcome] = useState<{ text: string; tone: 'good' | 'danger' }>();
  const [replacing, setReplacing] = useState(false);

  function report(work: Promise<unknown>, text: string): void {
    work.then(
      () => setOutcome({ text, tone: 'good' }),
      (error: unknown) => setOutcome({ text: messageOf(error), tone: 'danger' }),
    );
  }
  function replace(): void {
    setReplacing(false);
    report(
      api(revokeShareLink, { params }).then(() => link.refetch()),
      'The old link no longer works. This is the new one.',
    );
  }

  return (
    <Sheet title="Invite players" onClose={onClose}>
      <Loaded query={link}>
        {({ url }) => (
          <>
            <Image
              source={cardOf(url)}
              alt="The link's preview"
              style={{ aspectRatio: 1200 / 630, borderRadius: RADIUS, backgroundColor: board }}
            />
            <Text variant="small" color="quiet">
              Anyone with this link can see the event and sign up to join it. Until then it names no players.
            </Text>
            <Input label="Link" value={url} readOnly selectTextOnFocus />
            {outcome && <Notice {...outcome} />}
            <Row>
              <Button
                kind={CAN_SHARE ? 'secondary' : 'primary'}
                icon="content-copy"
                label="Copy link"
                onPress={() => report(setStringAsync(url), 'Link copied.')}
                style={{ flex: 1 }}
              />
              {CAN_SHARE && (
                <Button
                  kind="primary"
                  icon="share-variant"
                  label="Send"
                  onPress={() => share({ title: event.title, message: `${event.title}\n${url}` })}
                  style={{ flex: 1 }}
                />
              )}
            </Row>
            {replacing ? (
              <Column gap="s">
                <Text variant="small">
                  The link that you shared will stop working. Those who already joined keep their spots.
                </Text>
                <Button kind="danger" label="Replace the link" onPress={replace} />
              </Column>
            ) : (
              event.myStatus === 'host' && (
                <Button
                  kind="plain"
                  icon="link-off"
                  label="Stop this link"
                  onPress={() => setReplacing(true)}
                />
              )
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
