import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Matches codes such as `ERR_NETWORK` and `imageUnreadable`. */
const ERROR_CODE_PATTERN = /^[A-Za-z_]{1,64}$/;

function getErrorCode(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? code : undefined;
}

/** A message can quote anything that the user typed, and no pattern finds all of it. */
function scrubException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  // Sentry parses some lines of a multi-line message as frames. Those have no position.
  const frames = stacktrace?.frames?.filter((frame) => frame.colno !== undefined);
  return { type, value: '[message removed]', mechanism, stacktrace: { frames } };
}

/** Copies only the fields that cannot hold user content. */
function scrubEvent(event: Sentry.ErrorEvent, error: unknown): Sentry.ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    tags: { errorCode: getErrorCode(error) },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

/** Reports uncaught JavaScript errors to `dsn`. Does nothing if `dsn` is undefined. */
export function startCrashReporting(dsn: string | undefined): void {
  if (dsn === undefined) {
    return;
  }
  Sentry.init({
    dsn,
    release: `toran@${Constants.expoConfig?.version}`,
    // The native SDKs store unsent events on disk, and their events bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // Breadcrumbs hold URLs, console output and the labels of touched elements.
    maxBreadcrumbs: 0,
    beforeSend: (event, hint) => scrubEvent(event, hint.originalException),
  });
}

/** Reports a caught error. Does nothing unless crash reporting has started. */
export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
