import { spawn } from 'node:child_process';

import { Command } from 'commander';

import { getLocalDate } from '@/models/calendar-date';
import { runCommand } from '@release/commands/command-line';
import { readPublishedRelease } from '@release/publish/release-directory';

import { buildSampleRelease } from './build-sample-release';
import { startStandIn } from './stand-in/stand-in-server';
import { createStandInState } from './stand-in/stand-in-state';

async function runDev(expoArguments: string[], options: { release?: string }): Promise<void> {
  const now = new Date();
  const release = options.release
    ? await readPublishedRelease(options.release)
    : await buildSampleRelease(now);
  // Like Expo, the stand-in listens on the local network so that a phone can reach it.
  const host = expoArguments.includes('--localhost') ? '127.0.0.1' : '0.0.0.0';
  const standIn = await startStandIn(await createStandInState(release, getLocalDate(now)), {
    host,
  });
  console.log(`Stand-in serves release ${release.manifest.version} on port ${standIn.port}`);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', ...expoArguments],
    {
      stdio: 'inherit',
      env: {
        // Nothing here needs Expo's servers, so a closed network must not fail the start.
        EXPO_OFFLINE: '1',
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_STAND_IN_PORT: String(standIn.port),
        EXPO_PUBLIC_STAND_IN_SHA256: release.manifest.sha256,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

runCommand(
  new Command('npm run dev --')
    .description('Starts the stand-in server and Expo on the dev entry.')
    .option('--release <dir>', 'serves a release that was built before, instead of the sample')
    .argument('[expo-options...]', 'passed on to `expo start`')
    .allowUnknownOption()
    .action(runDev),
);
