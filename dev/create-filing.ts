import { readFiling } from '@release/filings/read-filing';
import type { Filing } from '@release/sources/sec/filing';

/** A filing that is read from its text, without an archived document. */
export function createFiling(
  details: Omit<Filing, 'statements' | 'documentHash'>,
  text: string,
): Filing {
  return { ...details, statements: readFiling({ ...details, text }), documentHash: null };
}
