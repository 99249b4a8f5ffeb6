import { test } from '@playwright/test';
import { exportWebApp } from '@/dev/stack/app';
import { webExportFolder } from '@/test/support/webExport';

test('export the app for the web', () => exportWebApp(webExportFolder()));
