import { registerRootComponent } from 'expo';

import createApp from '../App';
import { readSentryDsn } from '../src/config/environment';
import { startCrashReporting } from '../src/services/crashReporting';
import { createDevServices } from './createDevServices';

startCrashReporting(readSentryDsn());
registerRootComponent(createApp(createDevServices()));
