import path from 'node:path';

import { DEV_PROJECT_ROOT, exportWebBuild } from '@dev/export-web-build';

export const PRODUCTION_PROJECT_ROOT = path.dirname(DEV_PROJECT_ROOT);
export const PRODUCTION_RELEASE_URL = 'https://releases.example/twindocket';

export default function exportBuilds() {
  exportWebBuild(DEV_PROJECT_ROOT);
  exportWebBuild(PRODUCTION_PROJECT_ROOT, { EXPO_PUBLIC_RELEASE_URL: PRODUCTION_RELEASE_URL });
}
