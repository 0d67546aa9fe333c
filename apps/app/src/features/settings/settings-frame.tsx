import { PLAN_NAMES } from '@fieldday/core';
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { signOut, useMe } from '@/data/account';
import { useOutbox } from '@/data/outbox';
import { usePlanAccess } from '@/features/billing';
import { LegalLinks } from '@/features/moderation';
import { ask } from '@/ui/ask';
import { Column } from '@/ui/layout';
import { MenuRow } from '@/ui/list';
import { Body, Pane, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';

const PAGES = {
  EditProfile: { icon: 'account', title: 'Edit profile' },
  Preferences: { icon: 'tune-variant', title: 'Privacy and display' },
  NotificationSettings: { icon: 'bell-outline', title: 'Notifications' },
  TrainingSettings: { icon: 'watch', title: 'Health and training' },
  Outbox: { icon: 'tray-arrow-up', title: 'Waiting to send' },
  ChangePassword: { icon: 'lock', title: 'Password' },
  TwoStep: { icon: 'shield-key', title: 'Two-step sign-in' },
  Devices: { icon: 'cellphone', title: 'Signed-in devices' },
  Blocked: { icon: 'account-cancel', title: 'Blocked people' },
  YourData: { icon: 'shield-account', title: 'Your data' },
  About: { icon: 'information-outline', title: 'About Fieldday' },
} as const;

type Page = keyof typeof PAGES;

function Menu(): ReactNode {
  const navigation = useNavigation();
  const current = useRoute().name;
  const me = useMe().data;
  const unsent = useOutbox(({ items }) => items.length);
  const access = { pro: usePlanAccess('pro'), club: usePlanAccess('club') };
  const running = (['pro', 'club'] as const).filter((plan) => access[plan] === 'full');
  const open = (page: Page): void =>
    current in PAGES ? navigation.dispatch(StackActions.replace(page)) : navigation.navigate(page);

  const leave = useAction(async () => {
    if (
      await ask({
        title: 'Sign out?',
        text:
          unsent > 0
            ? "What you haven't sent stays on this device, and goes when you sign in here again."
            : 'Your events and spots stay as they are.',
        answers: { out: 'Sign out of this device' },
      })
    )
      await signOut();
  });

  return (
    <Body flush>
      {(Object.keys(PAGES) as Page[]).map((page) => (
        <MenuRow
          key={page}
          {...PAGES[page]}
          text={page === 'Outbox' && unsent > 0 ? `${unsent} not sent` : undefined}
          selected={page === current}
          onPress={() => open(page)}
        />
      ))}
      <Column style={{ height: SPACE.xl }} />
      <MenuRow
        icon="medal"
        title="Subscription"
        text={running.map((plan) => PLAN_NAMES[plan]).join(' and ') || 'Free'}
        onPress={() => navigation.navigate('Paywall')}
      />
      {me?.isModerator && (
        <MenuRow icon="gavel" title="Moderation" onPress={() => navigation.navigate('Moderation')} />
      )}
      <MenuRow icon="logout" title="Sign out" text={me?.email ?? undefined} onPress={leave.run} />
      <LegalLinks />
    </Body>
  );
}

export function SettingsScreen(): ReactNode {
  return (
    <Screen
      title="Settings"
      beside={<Empty icon="cog" title="Your account" text="Choose a setting from the list." />}
    >
      <Menu />
    </Screen>
  );
}

/** One page of the settings: by itself on a phone, beside the menu on a wide screen. */
export function SettingsPage({ children }: { children: ReactNode }): ReactNode {
  const { title } = PAGES[useRoute().name as Page];
  if (!useWide()) return <Screen title={title}>{children}</Screen>;
  return (
    <Screen title="Settings" beside={<Pane title={title}>{children}</Pane>}>
      <Menu />
    </Screen>
  );
}
