import type { BrowserContext } from '@playwright/test';

/** Overwrites release.db from `startOffset` to its end. The app must be closed. */
export async function corruptReleaseFile(context: BrowserContext, startOffset: number) {
  const page = await context.newPage();
  await page.goto('/release/manifest.json');
  await page.evaluate(async (databaseOffset) => {
    // On web, expo-sqlite keeps each database in a pool file whose header holds the database's path.
    const headerByteCount = 4096;
    const directory = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('expo-sqlite');
    for await (const handle of directory.values()) {
      const file = await handle.getFile();
      if (!(await file.slice(0, headerByteCount).text()).includes('release.db\0')) continue;
      const position = headerByteCount + databaseOffset;
      const writable = await handle.createWritable({ keepExistingData: true });
      await writable.write({
        type: 'write',
        position,
        data: new Uint8Array(file.size - position).fill(0xab),
      });
      await writable.close();
    }
  }, startOffset);
  await page.close();
}
