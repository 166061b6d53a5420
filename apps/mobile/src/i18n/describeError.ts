import { i18n } from '.';
import { en } from './en';

type DescribedErrorCode = keyof typeof en.common.errors;

function isDescribedErrorCode(code: unknown): code is DescribedErrorCode {
  return typeof code === 'string' && code in en.common.errors;
}

/** Returns the message that the user sees for `error`, chosen by its `code`. */
export function describeError(error: unknown): string {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return i18n.t(`common.errors.${isDescribedErrorCode(code) ? code : 'unknown'}`);
}
