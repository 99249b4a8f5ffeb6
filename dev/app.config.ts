// Lets Expo load the root's config, which is TypeScript too.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import release from '../app.config';

/** The release's config, with its paths as seen from this folder. */
const config: ExpoConfig = JSON.parse(JSON.stringify(release).replaceAll('"./', '"../'));

export default config;
