/** Where a stand-in for every provider serves `providerUrl`: the host becomes the first path segment. */
export function getStandInProviderUrl(standInUrl: string, providerUrl: string): string {
  return `${standInUrl}/${providerUrl.replace(/^https?:\/\//, '')}`;
}
