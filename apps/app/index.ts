import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
// A phone may wake the app for a batch of GPS fixes without showing any screen.
import './src/features/recording';
import { App } from './src/shell/app';

registerRootComponent(App);

// Browsers allow this on HTTPS and on loopback. Elsewhere the page needs a connection to open.
if (Platform.OS === 'web' && !__DEV__)
  navigator.serviceWorker?.register('/app/service-worker.js').catch(() => undefined);
