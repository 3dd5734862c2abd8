import type { BrowserContext } from '@playwright/test';

/** Overwrites release.db from `startOffset` to its end. The app must be closed. */
export function corruptReleaseFile(context: BrowserContext, startOffset: number) {
  return overwriteFile(context, { fileName: 'release.db', startOffset });
}

/** The app must be closed. */
export function replaceUserFile(context: BrowserContext, bytes: Uint8Array) {
  return overwriteFile(context, { fileName: 'user.db', startOffset: 0, bytes: [...bytes] });
}

/** Without `bytes`, the file keeps its length and is filled with garbage. */
async function overwriteFile(
  context: BrowserContext,
  options: { fileName: string; startOffset: number; bytes?: number[] },
) {
  const page = await context.newPage();
  await page.goto('/release/manifest.json');
  await page.evaluate(async ({ fileName, startOffset, bytes }) => {
    // On web, expo-sqlite keeps each database in a pool file whose header holds the database's path.
    const headerByteCount = 4096;
    const directory = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('expo-sqlite');
    for await (const handle of directory.values()) {
      if (handle.kind !== 'file') continue;
      const file = await handle.getFile();
      if (!(await file.slice(0, headerByteCount).text()).includes(`${fileName}\0`)) continue;
      const position = headerByteCount + startOffset;
      const data = bytes ? new Uint8Array(bytes) : new Uint8Array(file.size - position).fill(0xab);
      const writable = await handle.createWritable({ keepExistingData: true });
      await writable.write({ type: 'write', position, data });
      await writable.truncate(position + data.length);
      await writable.close();
    }
  }, options);
  await page.close();
}
