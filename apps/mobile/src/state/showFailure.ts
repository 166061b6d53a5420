import { describeError } from '../i18n/describeError';
import { reportError } from '../services/crashReporting';
import { showToast } from './toastStore';

/** Sends `error` to crash reporting, and shows its message in a toast. */
export function showFailure(error: unknown): void {
  reportError(error);
  showToast(describeError(error), 'error');
}
