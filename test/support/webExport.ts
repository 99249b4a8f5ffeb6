import { rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '@/scripts/root';

/** Where the app is exported to. Unless WEB_EXPORT names a folder, the first call picks one that lasts for this run. */
export function webExportFolder() {
  if (!process.env.WEB_EXPORT) {
    process.env.WEB_EXPORT = `.cache/web-${process.pid}`;
    process.once('exit', () => rmSync(webExportFolder(), { recursive: true, force: true }));
  }
  return path.resolve(ROOT, process.env.WEB_EXPORT);
}
