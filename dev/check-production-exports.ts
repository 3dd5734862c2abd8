import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_PROJECT_ROOT, runExpoExport } from './export-web-build';

const PLATFORMS = ['ios', 'android', 'web'];
const OUTPUT_DIRECTORY = path.join(path.dirname(DEV_PROJECT_ROOT), '.cache', 'production-exports');
const TOOLING_PATH_PATTERN = /^\/(dev|release|tests|e2e|bench)\//;
const KNOWN_APP_MODULE = '/src/start-app.tsx';

function listBundledModules(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo', 'static', 'js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpoExport([
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...bytecodeArguments,
]);

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  if (!modules.includes(KNOWN_APP_MODULE))
    throw new Error(`The ${platform} source map does not list ${KNOWN_APP_MODULE}`);
  const toolingModules = modules.filter((modulePath) => TOOLING_PATH_PATTERN.test(modulePath));
  if (toolingModules.length > 0)
    throw new Error(`The ${platform} export contains ${toolingModules.join(', ')}`);
  console.log(`${platform}: ${modules.length} modules, none from dev/, release/ or the tests`);
}
