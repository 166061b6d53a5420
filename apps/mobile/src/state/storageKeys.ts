export const SESSION_STORAGE_KEY = 'session';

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
