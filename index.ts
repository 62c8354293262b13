import { registerRootComponent } from 'expo';

import { deviceServices } from './src/services/device-services';
import { createApp } from './src/shell/create-app';

registerRootComponent(createApp(deviceServices));
