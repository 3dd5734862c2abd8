import { spawn } from 'node:child_process';

import { Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

import { getLocalDate } from '@/models/calendar-date';
import { runCommand } from '@release/commands/command-line';
import { addFetchOptions } from '@release/commands/fetch-options';
import { readPublishedRelease } from '@release/publish/release-directory';

import { buildSampleRelease } from './build-sample-release';
import type { LiveOptions } from './live/builder-process';
import { serveLiveRelease } from './live/serve-live-release';
import { startStandIn } from './stand-in/stand-in-server';
import { createStandInState } from './stand-in/stand-in-state';

interface DevOptions extends LiveOptions {
  release?: string;
  live?: boolean;
}

/** The variables that `dev/index.ts` reads. */
type AppEnvironment = Record<`EXPO_PUBLIC_${string}`, string | undefined>;

async function runDev(expoArguments: string[], options: DevOptions): Promise<void> {
  // Like Expo, the server listens on the local network so that a phone can reach it.
  const host = expoArguments.includes('--localhost') ? '127.0.0.1' : '0.0.0.0';
  const startServer = options.live ? startLiveServer : startStandInServer;
  startExpo(expoArguments, await startServer(options, host));
}

async function startStandInServer(options: DevOptions, host: string): Promise<AppEnvironment> {
  const now = new Date();
  const release = options.release
    ? await readPublishedRelease(options.release)
    : await buildSampleRelease(now);
  const standIn = await startStandIn(await createStandInState(release, getLocalDate(now)), {
    host,
  });
  console.log(`Stand-in serves release ${release.manifest.version} on port ${standIn.port}`);
  return {
    EXPO_PUBLIC_STAND_IN_PORT: String(standIn.port),
    EXPO_PUBLIC_STAND_IN_SHA256: release.manifest.sha256,
  };
}

async function startLiveServer(options: DevOptions, host: string): Promise<AppEnvironment> {
  const port = await serveLiveRelease(options, host);
  console.log(`The live release is served on port ${port}`);
  return {
    EXPO_PUBLIC_IS_LIVE: '1',
    EXPO_PUBLIC_STAND_IN_PORT: String(port),
    EXPO_PUBLIC_PROVIDER_STAND_IN_URL: options.providerStandIn,
  };
}

function startExpo(expoArguments: string[], appEnvironment: AppEnvironment): void {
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
        ...appEnvironment,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

function parseOriginOption(value: string): string {
  if (!z.url({ protocol: /^https?$/ }).safeParse(value).success) {
    throw new InvalidArgumentError('Expected a URL such as http://127.0.0.1:4000.');
  }
  return new URL(value).origin;
}

const command = new Command('npm run dev --')
  .description('Starts the stand-in server and Expo on the dev entry.')
  .option('--release <dir>', 'serves a release that was built before, instead of the sample')
  .addOption(
    new Option('--live', "fetches the providers' real data, instead of the sample").conflicts(
      'release',
    ),
  )
  .argument('[expo-options...]', 'passed on to `expo start`')
  .allowUnknownOption()
  .optionsGroup('With --live:')
  .option(
    '--provider-stand-in <url>',
    'sends each request for https://HOST/PATH to <url>/HOST/PATH, without pauses',
    parseOriginOption,
  )
  .action(runDev);

runCommand(addFetchOptions(command));
