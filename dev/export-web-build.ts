import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const WEB_BUILD_DIRECTORY = path.join(__dirname, 'dist');

/** Exports the dev entry for web, without a network. */
export function exportWebBuild(): void {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', 'dist', __dirname];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
