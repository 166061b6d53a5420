import { hasErrorCode, isTransientError } from '../../api/apiError';
import { describeError } from '../../i18n/describeError';
import { serializeCalls } from '../../services/serializeCalls';
import { isUnsentBrandKit } from '../brandKitStore';
import { updateDeviceState, type Preferences } from '../deviceStateStore';
import { applyProfile } from '../profile';
import { isOnServer } from '../records/editableRecords';
import { showToast } from '../toastStore';
import type { SyncQueue } from './recordQueue';
import type { SyncDependencies } from './syncDependencies';

/** Returns a function that sends the pending preferences. A refusal drops them, and says why. */
export function createPreferenceQueue(dependencies: SyncDependencies): SyncQueue {
  const { api, brandKits, deviceState, queryClient } = dependencies;

  /** The server would refuse all of `preferences` for a default kit that it does not have. */
  function omitUnknownBrandKit(preferences: Preferences): Preferences {
    const { defaultBrandKitId, ...otherPreferences } = preferences;
    const brandKit = brandKits.getState().records[defaultBrandKitId ?? ''];
    const isKnown = brandKit && brandKit.pendingChange !== 'delete' && isOnServer(brandKit);
    return isKnown ? preferences : otherPreferences;
  }

  return serializeCalls(async () => {
    const preferences = deviceState.getState().pendingPreferences;
    if (preferences === null) {
      return;
    }
    const { defaultBrandKitId } = preferences;
    const remainingPreferences = isUnsentBrandKit(brandKits.getState(), defaultBrandKitId ?? null)
      ? { defaultBrandKitId }
      : null;
    const changes = omitUnknownBrandKit(preferences);
    const hasChanges = Object.keys(changes).length > 0;
    if (!hasChanges && remainingPreferences) {
      return;
    }
    try {
      if (hasChanges) {
        await applyProfile(queryClient, await api.updateProfile(changes));
      }
    } catch (error) {
      if (isTransientError(error) || hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      showToast(describeError(error), 'error');
    }
    // A change that was made during the request stays pending.
    if (deviceState.getState().pendingPreferences === preferences) {
      await updateDeviceState(deviceState, { pendingPreferences: remainingPreferences });
    }
  });
}
