// ─── appId ───────────────────────────────────────────────────────────────────
// The user id of an app. Its format distinguishes apps from users in a list of ids, without a read.

/** Bots recognize their own mention by the form of Slack's user ids: `U`, then capitals and digits. */
export const APP_ID_PREFIX = 'UAPP';
export const APP_ID_RANDOM_LENGTH = 12;

const APP_ID_PATTERN = new RegExp(`^${APP_ID_PREFIX}[A-Z\\d]{${APP_ID_RANDOM_LENGTH}}$`);

export function isAppId(userId: string): boolean {
  return APP_ID_PATTERN.test(userId);
}

export function listPersonIds(userIds: string[]): string[] {
  return userIds.filter((userId) => !isAppId(userId));
}
