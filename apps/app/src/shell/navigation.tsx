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
import { takeDestination } from '@/data/destination';
import { useSession } from '@/data/session';
import { SERVER_URL } from '@/platform/server-url';
import { dismissQuestion } from '@/ui/ask';
import { Column, Row } from '@/ui/layout';
import { OpenAddress } from '@/ui/open-address';
import { useColors, useScheme, useWide } from '@/ui/theme';
import { stateFor } from './links';
import { MemberServices } from './member-services';
import { Rail } from './rail';
import { ADDRESSES, type RootParams } from './routes';
import { SCREENS, type Stage, screensFor } from './screens';

const Stack = createNativeStackNavigator<RootParams>();
const navigation = createNavigationContainerRef<RootParams>();

/** Opens an address on top of what is there, so that nothing half-typed beneath is lost. */
function open(path: string): void {
  const action = getActionFromState({ routes: stateFor(path, 'member').routes.slice(-1) });
  if (action) navigation.dispatch(action);
}

export function Navigation({ stage }: { stage: Stage }): ReactNode {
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
    getStateFromPath: (path) => stateFor(path, stage),
  };

  // Each change of stage or of account starts afresh, at the place that was kept.
  const visit = `${stage} ${useSession(({ session }) => session?.userId)}`;
  const shown = useRef(visit);
  useEffect(() => {
    if (shown.current === visit) return;
    shown.current = visit;
    navigation.resetRoot(stateFor('', stage));
    if (stage === 'member')
      void takeDestination().then((path) => path && navigation.resetRoot(stateFor(path, stage)));
  }, [stage, visit]);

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
        {stage === 'member' && wide && <Rail screen={screen} />}
        <Column fill>
          <OpenAddress value={open}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {screensFor(stage).map((name) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={SCREENS[name].component as ComponentType}
                  options={{ title: SCREENS[name].title }}
                />
              ))}
            </Stack.Navigator>
          </OpenAddress>
        </Column>
      </Row>
      {stage === 'member' && ready && <MemberServices open={open} screen={screen} />}
    </NavigationContainer>
  );
}
