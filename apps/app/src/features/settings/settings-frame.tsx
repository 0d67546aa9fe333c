import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { signOut, useMe } from '@/data/account';
import { notifier } from '@/platform/notifier';
import { ask } from '@/ui/ask';
import { Column } from '@/ui/layout';
import { MenuRow } from '@/ui/list';
import { Body, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors, useWide } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';

const PAGES = {
  EditProfile: { icon: 'account', title: 'Edit profile' },
  ChangePassword: { icon: 'lock', title: 'Password' },
  Devices: { icon: 'cellphone', title: 'Signed-in devices' },
  Blocked: { icon: 'account-cancel', title: 'Blocked people' },
  YourData: { icon: 'shield-account', title: 'Your data' },
  About: { icon: 'information-outline', title: 'About Fieldday' },
} as const;

type Page = keyof typeof PAGES;

function Menu(): ReactNode {
  const navigation = useNavigation();
  const current = useRoute().name;
  const email = useMe().data?.email;
  const open = (page: Page): void =>
    current in PAGES ? navigation.dispatch(StackActions.replace(page)) : navigation.navigate(page);

  const banners = useAction(async () => {
    if (await notifier.requestPermission()) return toast('Notifications are on for this device.');
    if (Platform.OS === 'web')
      toast("This browser doesn't allow them. Updates still show while Fieldday is open.");
    else toast('Notifications are off for Fieldday.', { label: 'Settings', onPress: Linking.openSettings });
  });
  const leave = useAction(async () => {
    if (
      await ask({
        title: 'Sign out?',
        text: 'Your events and spots stay as they are.',
        answers: { out: 'Sign out of this device' },
      })
    )
      await signOut();
  });

  return (
    <Body flush>
      {(Object.keys(PAGES) as Page[]).map((page) => (
        <MenuRow key={page} {...PAGES[page]} selected={page === current} onPress={() => open(page)} />
      ))}
      <Column style={{ height: SPACE.xl }} />
      <MenuRow icon="bell-outline" title="Allow notifications" onPress={banners.run} />
      <MenuRow icon="logout" title="Sign out" text={email ?? undefined} onPress={leave.run} />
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
  const { board } = useColors();
  if (!useWide()) return <Screen title={title}>{children}</Screen>;
  const page = (
    <>
      <Column
        style={{ height: 56, justifyContent: 'center', paddingHorizontal: SPACE.l, backgroundColor: board }}
      >
        <Text variant="heading" color="onBoard" role="heading" aria-level={2}>
          {title}
        </Text>
      </Column>
      {children}
    </>
  );
  return (
    <Screen title="Settings" beside={page}>
      <Menu />
    </Screen>
  );
}
