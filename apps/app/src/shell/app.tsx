import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useMe } from '@/data/account';
import { useLiveConnection } from '@/data/live';
import { distrustKept, persistence, queryClient } from '@/data/query-client';
import { restoreSession, useSession } from '@/data/session';
import { QuestionHost } from '@/ui/ask';
import { Failed, Skeleton } from '@/ui/states';
import { ToastHost } from '@/ui/toast';
import { FONTS } from '@/ui/tokens';
import { useArrival } from './arrival';
import { Navigation } from './navigation';
import { StatusStrip } from './status-strip';

const FONT_FILES = {
  [FONTS.regular]: require('@expo-google-fonts/saira/400Regular/Saira_400Regular.ttf'),
  [FONTS.semibold]: require('@expo-google-fonts/saira/600SemiBold/Saira_600SemiBold.ttf'),
  [FONTS.bold]: require('@expo-google-fonts/saira/700Bold/Saira_700Bold.ttf'),
};

function Start(): ReactNode {
  useLiveConnection();
  const { restored, session } = useSession();
  const me = useMe();
  const readingCache = useIsRestoring();
  const { inside, isAtEntrance, error, retry } = useArrival(restored && !readingCache);
  const [storageError, setStorageError] = useState<unknown>();
  const restore = useCallback(() => void restoreSession().catch(setStorageError), []);
  useEffect(restore, [restore]);

  if (!restored) return storageError ? <Failed error={storageError} onRetry={restore} /> : null;
  if (readingCache) return null;
  if (session && !me.data) return me.error ? <Failed error={me.error} onRetry={me.refetch} /> : null;
  if (!inside && (session || !isAtEntrance))
    return error ? <Failed error={error} onRetry={retry} /> : <Skeleton />;
  return (
    <Navigation stage={session ? (me.data?.profile ? 'member' : 'newcomer') : 'guest'} inside={inside} />
  );
}

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser swaps the typeface in when it arrives; a phone cannot.
  if (Platform.OS !== 'web' && !fontsLoaded && !fontError) return null;
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistence} onSuccess={distrustKept}>
        <StatusBar style="light" />
        <StatusStrip>
          <ErrorBoundary
            fallbackRender={({ error, resetErrorBoundary }) => (
              <Failed error={error} onRetry={resetErrorBoundary} />
            )}
          >
            <Start />
          </ErrorBoundary>
        </StatusStrip>
        <QuestionHost />
        <ToastHost />
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
