import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const DEV_PROJECT_ROOT = __dirname;

type Environment = Record<string, string>;

export function getWebBuildDirectory(projectRoot: string): string {
  return path.join(projectRoot, '.cache', 'web-build');
}

export function exportWebBuild(projectRoot: string, environment?: Environment): void {
  runExpoExport(
    ['--platform', 'web', '--output-dir', getWebBuildDirectory(projectRoot), projectRoot],
    environment,
  );
}

/** Runs `expo export` without a network. */
export function runExpoExport(expoArguments: string[], environment?: Environment): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...expoArguments], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
