import { unzipSync, type Unzipped } from 'fflate';

import { checkByteCount, MAX_UNZIPPED_BYTE_COUNT } from './size-limits';

/** The files by path. Throws a `RangeError` before it inflates more than `maxByteCount`. */
export function unzipFiles(bytes: Uint8Array, maxByteCount = MAX_UNZIPPED_BYTE_COUNT): Unzipped {
  let byteCount = 0;
  return unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      byteCount += Math.max(size, originalSize);
      checkByteCount(byteCount, maxByteCount, 'The unzipped content');
      return true;
    },
  });
}
