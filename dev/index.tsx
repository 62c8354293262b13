// Fast Refresh in a browser needs this import to be first.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { deviceServices } from '../src/services/device-services';
import { createApp } from '../src/shell/create-app';
import { applyFontScale } from './preview/font-scale';
import { installPolyfills } from './preview/polyfills';
import { previewServices } from './preview/preview-services';
import { getDevServerAddress } from './server-address';

const isPreview = Platform.OS === 'web';
if (isPreview) {
  installPolyfills();
  applyFontScale();
}

registerRootComponent(
  createApp({
    ...deviceServices,
    ...(isPreview && previewServices),
    connectOptions: { defaultServerAddress: getDevServerAddress(), allowsPlainHttp: true },
  }),
);
