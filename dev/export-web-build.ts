import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const DEV_PROJECT_ROOT = __dirname;

export function getWebBuildDirectory(projectRoot: string): string {
  return path.join(projectRoot, '.cache', 'web-build');
}

/** Exports the Expo project at `projectRoot` for web, without a network. */
export function exportWebBuild(
  projectRoot: string,
  environment: Record<string, string> = {},
): void {
  const expoArguments = [
    'export',
    '--platform',
    'web',
    '--output-dir',
    getWebBuildDirectory(projectRoot),
    projectRoot,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
