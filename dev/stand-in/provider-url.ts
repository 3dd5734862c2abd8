import type { DownloadSettings } from '@release/sources/http/download-client';

/** A stand-in for every provider serves `https://HOST/PATH` at `/HOST/PATH`. */
export function getStandInProviderUrl(standInUrl: string, providerUrl: string): string {
  return `${standInUrl}/${providerUrl.replace(/^https?:\/\//, '')}`;
}

export function getStandInDownloadSettings(
  standInUrl: string,
): Pick<DownloadSettings, 'resolveUrl' | 'pauseFactor'> {
  return { resolveUrl: (url) => getStandInProviderUrl(standInUrl, url), pauseFactor: 0 };
}
