import {
  parseRegisterList,
  REGISTER_LIST_PATH,
  REGISTER_URL,
  registerEntrySchema,
  type RegisterEntry,
} from '@/models/eu/register-list';

import type { Snapshot } from '../snapshot';
import type { Source } from '../source';

export const unionRegisterSource: Source<RegisterEntry> = {
  id: 'union-register',
  rowSchema: registerEntrySchema,
  isCumulative: true,
  retention: {
    describeRow: ({ name, euNumber }) => `${name} (${euNumber})`,
    listKeys: ({ euNumber }) => [euNumber],
    keepsDelistedRows: false,
  },
  fetchSnapshot: async (context) =>
    readUnionRegister(await context.downloadBytes(REGISTER_URL + REGISTER_LIST_PATH)),
};

export function readUnionRegister(bytes: Uint8Array): Snapshot<RegisterEntry> {
  const { date, entries, rejections } = parseRegisterList(new TextDecoder().decode(bytes));
  return {
    dataDate: date,
    rows: entries,
    readCount: entries.length + rejections.length,
    rejections,
  };
}
