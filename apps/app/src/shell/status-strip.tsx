import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServerSettings } from '@/data/account';
import { useConnection } from '@/data/connection';
import { useSession } from '@/data/session';
import { ScreensTop } from '@/ui/above-keyboard';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

/** Lies under the system's status bar, and says when the server is out of reach or is a sandbox. */
export function StatusStrip({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(insets.top);
  const offline = !useConnection(({ reachable }) => reachable);
  const signedIn = useSession(({ session }) => session !== undefined);
  const sandbox = useServerSettings()?.sandbox;
  return (
    <Column fill style={{ backgroundColor: colors.ground }}>
      <View
        role="status"
        testID="status-strip"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={{ paddingTop: insets.top, backgroundColor: colors.board }}
      >
        {offline ? (
          <Text
            variant="smallStrong"
            color="onAmber"
            center
            style={{ padding: 4, backgroundColor: colors.amber }}
          >
            {signedIn
              ? "Can't reach Fieldday. You're still signed in."
              : "Can't reach Fieldday. Trying again…"}
          </Text>
        ) : (
          sandbox && (
            <Text
              variant="label"
              color="onBoardQuiet"
              center
              style={{ paddingVertical: 2, borderBottomWidth: 1, borderColor: colors.boardRule }}
            >
              Sandbox · for trying things out
            </Text>
          )
        )}
      </View>
      <ScreensTop value={height}>{children}</ScreensTop>
    </Column>
  );
}
