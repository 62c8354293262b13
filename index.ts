import { registerRootComponent } from 'expo';

import { checkAlertsInBackground } from './src/features/notifications/push/check-alerts';
import { createDevicePushService } from './src/services/device-push-service';
import { deviceServices } from './src/services/device-services';
import { createApp } from './src/shell/create-app';

const pushService = createDevicePushService((service) =>
  checkAlertsInBackground(service, deviceServices.secureStorage),
);

registerRootComponent(createApp({ ...deviceServices, pushService }));
