import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { XMLParser } from 'fast-xml-parser';

const PROJECT_DIRECTORY = join(__dirname, '../../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

let outputDirectory: string;

// `expo config --type introspect` is faster, but omits the files that the two plugins write.
beforeAll(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'twindocket-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, name), join(outputDirectory, name), { recursive: true });
  }
  const modulesDirectory = join(PROJECT_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readAndroidXml(path: string) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readFileSync(join(outputDirectory, 'android/app/src/main', path), 'utf8'));
}

function readIosFile(name: string) {
  return readFileSync(join(outputDirectory, 'ios/Twindocket', name), 'utf8');
}

describe('the generated Android project', () => {
  const readManifest = () => readAndroidXml('AndroidManifest.xml').manifest;

  test('asks for network access and nothing else', () => {
    const permissions: Record<string, string>[] = readManifest()['uses-permission'];
    expect(permissions.filter((permission) => permission['tools:node'] !== 'remove')).toEqual([
      { 'android:name': 'android.permission.INTERNET' },
    ]);
  });

  test('turns backup off and names the extraction rules', () => {
    expect(readManifest().application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes the databases from %s', (section) => {
    const rules = readAndroidXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];
    expect(rules[section].exclude).toContainEqual({ domain: 'file', path: '.' });
  });

  test('opens twindocket: links', () => {
    expect(readManifest().application.activity['intent-filter']).toContainEqual(
      expect.objectContaining({ data: { 'android:scheme': 'twindocket' } }),
    );
  });

  test('has an icon for themed launchers', () => {
    const icon = readAndroidXml('res/mipmap-anydpi-v26/ic_launcher.xml');
    expect(icon).toHaveProperty('adaptive-icon.monochrome');
  });
});

describe('the generated iOS project', () => {
  test('declares no permission prompt', () => {
    expect(readIosFile('Info.plist')).not.toContain('UsageDescription');
  });

  test('may run the refresh in the background', () => {
    expect(readIosFile('Info.plist')).toContain('<string>processing</string>');
  });

  test('opens twindocket: links', () => {
    expect(readIosFile('Info.plist')).toContain('<string>twindocket</string>');
  });

  test('excludes the databases from backup at launch, before JavaScript starts', () => {
    expect(readIosFile('AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
    );
  });
});
