import { updateDeviceState, type Preferences } from '../state/deviceStateStore';
import { useAccount } from './useAppContext';

/** Returns a function that stores a change on the phone, from where the sync sends it. */
export function useSavePreferences(): (changes: Preferences) => void {
  const { deviceState } = useAccount();
  return (changes) => {
    const pendingPreferences = { ...deviceState.getState().pendingPreferences, ...changes };
    void updateDeviceState(deviceState, { pendingPreferences });
  };
}
