// Run as a child process: publishes the release "second", and interrupts one file system call.
import fs from 'node:fs';

import { publishRelease } from '@release/publish/publish-release';

import { buildMinimalRelease } from './built-release';

const [archiveDirectory, outputDirectory, fault, functionName, faultyCallNumber] =
  process.argv.slice(2);
const originalFunction = fs[functionName];
let callCount = 0;

fs[functionName] = (...args) => {
  callCount += 1;
  if (callCount !== Number(faultyCallNumber)) return originalFunction(...args);
  if (fault === 'SIGKILL') process.kill(process.pid, 'SIGKILL');
  throw new Error(fault);
};

void buildMinimalRelease('second').then((release) =>
  publishRelease(release, { archiveDirectory, outputDirectory }),
);
