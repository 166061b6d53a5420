export const SESSION_STORAGE_KEY = 'session';
export const INTERFACE_LANGUAGE_STORAGE_KEY = 'interfaceLanguage';

/** Artwork and previews are public, so the accounts on a phone share them. */
export const ARTWORK_DIRECTORY = 'artwork';
export const PREVIEW_DIRECTORY = 'previews';

/** Every stored value of an account has its user id in the key, so no other account reads it. */
export function getAccountStorageKey(userId: string, name: string): string {
  return `account:${userId}:${name}`;
}

export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

export function getMediaDirectory(userId: string): string {
  return `${getAccountDirectory(userId)}/media`;
}

export function getExportDirectory(userId: string): string {
  return `${getAccountDirectory(userId)}/exports`;
}
