import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  getActionFromState,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { takeDestination } from '@/data/destination';
import { useSession } from '@/data/session';
import { SERVER_URL } from '@/platform/server-url';
import { dismissQuestion } from '@/ui/ask';
import { Column, Row } from '@/ui/layout';
import { OpenAddress } from '@/ui/open-address';
import { useColors, useScheme, useWide } from '@/ui/theme';
import type { Arrival } from './arrival/types';
import { ENTRANCE } from './entrance';
import { stateFor, targetOf } from './links';
import { ADDRESSES, type RootParams } from './routes';
import { HOMES, type Screens, type Stage, screensFor } from './stages';

const Stack = createNativeStackNavigator<RootParams>();
const navigation = createNavigationContainerRef<RootParams>();

/** Opens an address on top of what is there, so that nothing half-typed beneath is lost. */
function open(path: string): void {
  const action = getActionFromState({ routes: [targetOf(path) ?? { name: HOMES.member }] });
  if (action) navigation.dispatch(action);
}

export function Navigation({ stage, inside }: { stage: Stage; inside: Arrival['inside'] }): ReactNode {
  const screens: Partial<Screens> = inside?.SCREENS ?? ENTRANCE;
  const colors = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const wide = useWide();
  const [ready, setReady] = useState(false);
  const [screen, setScreen] = useState<string>();
  const shownKey = useRef<string>(undefined);
  function noteScreen(): void {
    const route = navigation.getCurrentRoute();
    if (route?.key !== shownKey.current) dismissQuestion();
    shownKey.current = route?.key;
    setScreen(route?.name);
  }

  const linking: LinkingOptions<RootParams> = {
    prefixes: ['fieldday://', SERVER_URL],
    config: ADDRESSES,
    getStateFromPath: (path) => stateFor(path, stage, screens),
    // A link that reaches a running phone app opens on top. A browser's address stands for all that is open.
    ...(Platform.OS !== 'web' && {
      getActionFromState: ({ routes }) => getActionFromState({ routes: routes.slice(-1) }),
    }),
  };

  // Each change of stage or of account starts afresh, at the place that was kept.
  const visit = `${stage} ${useSession(({ session }) => session?.userId)}`;
  const shown = useRef(visit);
  useEffect(() => {
    if (shown.current === visit) return;
    shown.current = visit;
    navigation.resetRoot(stateFor('', stage, screens));
    if (stage === 'member')
      void takeDestination().then((path) => path && navigation.resetRoot(stateFor(path, stage, screens)));
  }, [stage, visit, screens]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.ground, card: colors.board } }}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Fieldday` }}
      onReady={() => {
        setReady(true);
        noteScreen();
      }}
      onStateChange={noteScreen}
    >
      <Row fill style={{ gap: 0, alignItems: 'stretch' }}>
        {stage === 'member' && wide && inside && <inside.Rail screen={screen} />}
        <Column fill>
          <OpenAddress value={open}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {screensFor(screens, stage).map((name) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={screens[name]?.component as ComponentType}
                  options={{ title: screens[name]?.title }}
                />
              ))}
            </Stack.Navigator>
          </OpenAddress>
        </Column>
      </Row>
      {stage === 'member' && ready && inside && <inside.MemberServices open={open} screen={screen} />}
    </NavigationContainer>
  );
}
