import { spawnSync } from 'node:child_process';

export function runNpmScript(scriptName: string, ...args: string[]) {
  return spawnSync('npm', ['run', '--silent', scriptName, '--', ...args], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

export function runTypeScriptFile(file: string, args: string[], environment = {}) {
  return spawnSync(process.execPath, ['--import', 'tsx', file, ...args], {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
  });
}

/** The lines that `release:inspect` prints. */
export function inspectRelease(directory: string, ...args: string[]) {
  const { status, stdout, stderr } = runNpmScript('release:inspect', directory, ...args);
  if (status !== 0) throw new Error(stderr);
  return stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}
