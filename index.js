// Installs crypto.getRandomValues, which uuid needs, before any other module loads.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { collectNotifications } from './src/features/notifications/collectNotifications';
import { createNativeAdapters } from './src/platform/native/adapters';
import { registerBackgroundFetch } from './src/platform/native/backgroundFetch';

const platform = createNativeAdapters();

function Root() {
  return <App platform={platform} />;
}

registerBackgroundFetch(() => collectNotifications(platform));
AppRegistry.registerComponent(appName, () => Root);
