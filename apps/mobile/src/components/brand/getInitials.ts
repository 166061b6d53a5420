import { detectScript } from '@toran/design';

/** A letter with its marks, and with the letters that a virama joins to it. */
const SYLLABLE_PATTERN =
  /[\p{L}\p{N}](?:[\u094d\u09cd\u0a4d\u0acd\u0b4d\u0c4d\u0ccd\u0d4d]\p{L}|\p{M})*/u;

/** Returns two Latin initials, or one syllable of another script, where two would join or overflow. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(SYLLABLE_PATTERN) ?? []);
  const initialCount = detectScript(name) === 'latin' ? 2 : 1;
  return initials.slice(0, initialCount).join('').toUpperCase();
}
