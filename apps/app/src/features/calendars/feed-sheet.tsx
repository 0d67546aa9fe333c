import { type CalendarFeed, contract } from '@fieldday/core';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { Button } from '@/ui/button';
import { messageOf } from '@/ui/error-message';
import { Input } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Notice, type Tone } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

const { feeds, revokeFeed } = contract.calendars;

const webcal = (url: string): string => url.replace(/^https?:/, 'webcal:');

/** Android has no calendar that opens webcal itself; Google's subscribes on its web page. */
const subscription = (url: string): string =>
  Platform.OS === 'android'
    ? `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcal(url))}`
    : webcal(url);

/** It reports and asks inside itself, since a toast or a question would lie beneath it on a phone. */
export function FeedSheet({
  title,
  feed,
  onClose,
}: {
  title: string;
  feed: CalendarFeed;
  onClose(): void;
}): ReactNode {
  const [outcome, setOutcome] = useState<{ text: string; tone: Tone }>();
  const [revoking, setRevoking] = useState(false);
  const fail = (text: string): void => setOutcome({ text, tone: 'danger' });

  const open = (): unknown =>
    Linking.openURL(subscription(feed.url)).catch(() =>
      fail('No calendar app opened. Copy the address instead.'),
    );
  async function copy(): Promise<void> {
    if (await setStringAsync(feed.url).catch(() => false))
      setOutcome({ text: 'Address copied.', tone: 'good' });
    else fail("The address couldn't be copied. Select it above.");
  }
  async function revoke(): Promise<void> {
    await api(revokeFeed, { params: { id: feed.id } });
    await refreshed(feeds);
    onClose();
    toast('The address no longer works.');
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="small" color="quiet">
        {feed.paused
          ? "You're no longer a member, so this calendar is empty."
          : 'Anyone with this address can read the calendar, so keep it to yourself. In Google Calendar or Outlook, add a calendar from a URL and paste it.'}
      </Text>
      {!feed.paused && (
        <>
          <Input label="Address" value={feed.url} readOnly selectTextOnFocus />
          <Row wrap>
            <Button icon="content-copy" label="Copy" onPress={copy} grow />
            <Button kind="primary" icon="calendar-plus" label="Open in calendar" onPress={open} grow />
          </Row>
        </>
      )}
      {outcome && <Notice {...outcome} />}
      {revoking ? (
        <Column gap="s">
          <Text variant="small">
            Calendars that use it stop updating. You can make a new address afterwards.
          </Text>
          <Button
            kind="danger"
            label="Yes, revoke it"
            onPress={() => revoke().catch((error) => fail(messageOf(error)))}
          />
        </Column>
      ) : (
        <Button kind="plain" icon="link-off" label="Revoke address" onPress={() => setRevoking(true)} />
      )}
    </Sheet>
  );
}
