const REQUIRED = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'PRIVACY_POLICY_URL',
  'ACCOUNT_DELETION_URL',
] as const;

export type BuildSettings = Record<(typeof REQUIRED)[number], string>;

/** The names of the settings that a release cannot do without, and does not have. */
export function missingSettings(settings: Partial<BuildSettings>): string[] {
  return REQUIRED.filter((name) => !settings[name]);
}
