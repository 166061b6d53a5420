import { i18n } from '../../i18n';
import { reportError } from '../../services/crashReporting';
import { showToast } from '../../state/toastStore';

export function reportWriteFailure(error: unknown): void {
  reportError(error);
  showToast(i18n.t('myDesigns.writeFailed'), 'error');
}
