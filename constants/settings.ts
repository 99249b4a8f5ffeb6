const REQUIRED = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'];

/** The names of the Firebase settings that a build cannot work without, and does not have. */
export function missingSettings(settings: Record<string, unknown>): string[] {
  return REQUIRED.filter((name) => !settings[name]);
}
