import type { FetchContext } from './source';

export async function downloadText(context: FetchContext, url: string): Promise<string> {
  return new TextDecoder().decode(await context.downloadBytes(url));
}
