import { registerRootComponent } from 'expo';

import createApp from './App';
import { readApiBaseUrl, readSentryDsn } from './src/config/environment';
import { startCrashReporting } from './src/services/crashReporting';
import { createDeviceServices } from './src/services/createDeviceServices';

startCrashReporting(readSentryDsn());
registerRootComponent(createApp(createDeviceServices(readApiBaseUrl())));
