import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '../src/services/types';
import { sandboxStore } from './sandboxStore';

const DEFAULT_API_PORT = '4000';

/** The dev API runs on the computer that serves the app. */
function getApiBaseUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

function getMetroHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) {
    throw new Error('expoConfig.hostUri is missing. Start the dev app with `npm run dev`.');
  }
  return new URL(`http://${hostUri}`).hostname;
}

/** Each set of services is loaded on demand, because some of its modules throw on the other platform. */
function createPlatformServices(): Omit<Services, 'store'> {
  if (Platform.OS === 'web') {
    const browser: typeof import('./browser/createBrowserServices') = require('./browser/createBrowserServices');
    return browser.createBrowserServices(getApiBaseUrl(location.hostname));
  }
  const device: typeof import('../src/services/createDeviceServices') = require('../src/services/createDeviceServices');
  return device.createDeviceServices(getApiBaseUrl(getMetroHostname()));
}

export function createDevServices(): Services {
  return { ...createPlatformServices(), store: sandboxStore };
}
