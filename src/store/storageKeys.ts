export const PREFERENCES_KEY_PREFIX = 'preferences/';

export type UserStorageArea = 'auth' | 'cache' | 'drafts' | 'notifications' | 'writes' | 'versions';

/** Without `area`, the prefix of everything that is stored for the user. */
export function getUserKeyPrefix(userId: string, area?: UserStorageArea): string {
  return area === undefined ? `users/${userId}/` : `users/${userId}/${area}/`;
}
