// Run as a child process: publishes the sample, and is killed before it renames one of its files.
import fs from 'node:fs';

import { publishSample } from './publish-sample';

const [archiveDirectory, outputDirectory, fatalPath] = process.argv.slice(2);
const { rename } = fs;

fs.rename = (oldPath, newPath, callback) => {
  if (newPath.endsWith(fatalPath)) process.kill(process.pid, 'SIGKILL');
  rename(oldPath, newPath, callback);
};

void publishSample({ archiveDirectory, outputDirectory });
