import path from 'node:path';
import { ROOT } from '@/scripts/root';

/** A release is one folder here for the functions, and one for each platform. */
export const DIST = path.join(ROOT, 'dist');
export const PLATFORMS = ['android', 'ios', 'web'];
