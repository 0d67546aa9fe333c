import { contract, type OwnProfile, type SettingChanges, type Topic } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { allowNotifications } from '@/data/push';
import { refresh, remember } from '@/data/reads';
import { exclusively } from '@/platform/locks';
import { Button } from '@/ui/button';
import { Segments, toggled } from '@/ui/choices';
import { Checkbox, Field } from '@/ui/field';
import { Section } from '@/ui/layout';
import { Body } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { SettingsPage } from './settings-frame';
import { UsageStatistics } from './usage-statistics';

const { me: meRoute, saveSettings } = contract.people;

/** Each change shows at once and is saved in turn; one that fails is taken back. */
function Settings({
  children,
}: {
  children(profile: OwnProfile, change: (changes: SettingChanges) => void): ReactNode;
}): ReactNode {
  const me = useMe().data;
  const change = useAction(async (body: SettingChanges) => {
    if (!me?.profile) return;
    remember(meRoute, {}, { ...me, profile: { ...me.profile, ...body } });
    await exclusively('settings', () => api(saveSettings, { body })).catch((error: unknown) => {
      remember(meRoute, {}, me);
      throw error;
    });
    if (body.isPrivate === false) refresh(meRoute);
  });
  return (
    <SettingsPage>
      <Body>{me?.profile && children(me.profile, change.run)}</Body>
    </SettingsPage>
  );
}

export const PreferencesScreen = (): ReactNode => (
  <Settings>
    {({ isPrivate, theme, units, weekStart }, change) => (
      <>
        <Field
          label="Who sees your posts, bio and sports"
          hint={
            isPrivate
              ? 'You approve each new follower. Events that you host or join still show your name.'
              : 'Anyone who is signed in can see them, and follow you.'
          }
        >
          <Segments
            label="Privacy"
            options={{ open: 'Everyone', private: 'Followers only' }}
            value={isPrivate ? 'private' : 'open'}
            onChange={(choice) => change({ isPrivate: choice === 'private' })}
          />
        </Field>
        <Field label="Theme">
          <Segments
            label="Theme"
            options={{ auto: 'Device', light: 'Light', dark: 'Dark' }}
            value={theme}
            onChange={(theme) => change({ theme })}
          />
        </Field>
        <Field label="Units">
          <Segments
            label="Units"
            options={{ auto: 'Device', metric: 'Kilometres', imperial: 'Miles' }}
            value={units}
            onChange={(units) => change({ units })}
          />
        </Field>
        <Field label="The week starts on">
          <Segments
            label="The week starts on"
            options={{ auto: 'Device', monday: 'Monday', saturday: 'Saturday', sunday: 'Sunday' }}
            value={weekStart}
            onChange={(weekStart) => change({ weekStart })}
          />
        </Field>
        <UsageStatistics />
      </>
    )}
  </Settings>
);

const TOPICS: Record<Topic, string> = {
  events: 'Spots and changes in my events',
  reminders: 'Reminders two hours ahead',
  messages: 'Messages and requests',
  comments: 'Comments and mentions',
  likes: 'Likes',
  follows: 'Followers',
  training: 'Worn gear and finished imports',
  coaching: 'My coach or my clients',
  clubs: 'My clubs and their sessions',
  wishes: 'Proposals, and games that fit my wishes',
  invitations: 'Games that are short of players',
  market: 'Orders and saved searches',
};

export function NotificationSettingsScreen(): ReactNode {
  const allow = useAction(async () => {
    if (await allowNotifications()) return toast('Notifications are on for this device.');
    if (Platform.OS === 'web')
      toast("This browser doesn't allow them. Updates still show while Fieldday is open.");
    else toast('Notifications are off for Fieldday.', { label: 'Settings', onPress: Linking.openSettings });
  });
  return (
    <Settings>
      {({ mutedTopics }, change) => (
        <>
          <Section title="Tell me about">
            {(Object.keys(TOPICS) as Topic[]).map((topic) => (
              <Checkbox
                key={topic}
                label={TOPICS[topic]}
                checked={!mutedTopics.includes(topic)}
                onChange={() => change({ mutedTopics: toggled(mutedTopics, topic) })}
              />
            ))}
          </Section>
          <Field
            label="This device"
            hint="What you turn off above stays in your inbox, without a banner, push or mail."
          >
            <Button icon="bell-outline" label="Allow notifications" onPress={allow.run} />
          </Field>
        </>
      )}
    </Settings>
  );
}
