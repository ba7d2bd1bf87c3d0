import type { SettingName } from '@/lib/data/schemas/settings';

/** Comes first in the file, so that even a copy that was cut short is recognized. */
export const BACKUP_TYPE = 'golf-caddy-backup';
export const BACKUP_MIME_TYPE = 'application/json';
export const MAX_BACKUP_BYTES = 20_000_000;

/** These belong to a phone, so they neither leave in a backup nor arrive in one. */
const PHONE_SETTINGS: readonly string[] = [
  'aiDisclosureAccepted',
  'crashReports',
  'levelZero',
  'todayStimp',
  'dismissedReports',
] satisfies SettingName[];

export function portableSettings(
  row: Record<string, unknown>,
  alsoWithout: readonly string[] = [],
): Record<string, unknown> {
  const leftOut = [...PHONE_SETTINGS, ...alsoWithout];
  return Object.fromEntries(Object.entries(row).filter(([name]) => !leftOut.includes(name)));
}
