// Fast Refresh in a browser needs this import to be first.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { DevSettings, LogBox, Platform } from 'react-native';

import { deviceServices } from '../src/services/device-services';
import { createApp } from '../src/shell/create-app';
import { applyFontScale } from './preview/font-scale';
import { installPolyfills } from './preview/polyfills';
import { previewServices } from './preview/preview-services';
import { createFakePushService } from './push/fake-push-service';
import { NotificationBanner } from './push/notification-banner';
import { getDevServerAddress } from './server-address';

const pushService = createFakePushService();
const isPreview = Platform.OS === 'web';
if (isPreview) {
  installPolyfills();
  applyFontScale();
  Object.assign(window, { fakePushService: pushService });
} else {
  DevSettings.addMenuItem('Emit a test notification', () => pushService.emitTestNotification());
  // react-native-dropdown-picker reads SafeAreaView in every `listMode`, although only its modal renders it.
  LogBox.ignoreLogs(['SafeAreaView has been deprecated']);
}

const App = createApp({
  ...deviceServices,
  ...(isPreview && previewServices),
  connectOptions: { defaultServerAddress: getDevServerAddress(), allowsPlainHttp: true },
  pushService,
});

registerRootComponent(() => (
  <>
    <App />
    <NotificationBanner pushService={pushService} />
  </>
));
