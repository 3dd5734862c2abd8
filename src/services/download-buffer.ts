import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import { RequestError } from './request-error';

const INITIAL_CAPACITY = 65_536;

type Bytes = Uint8Array<ArrayBuffer>;

interface ChunkReader {
  /** Resolves to false at the end of the body. */
  appendChunk(): Promise<boolean>;
  cancel(): Promise<void>;
}

/** Holds one response body at a time, so that a download of many files reuses its memory. */
export class DownloadBuffer {
  private bytes = new Uint8Array(INITIAL_CAPACITY);
  private byteCount = 0;

  /** Resolves to a view of the buffer, which is valid until the next call. */
  async readBody(
    body: ReadableStream<Bytes>,
    maxByteCount: number,
    onChunk: () => void,
  ): Promise<Bytes> {
    const reader = this.createReader(body);
    this.byteCount = 0;
    if (Number.isFinite(maxByteCount)) this.reserveBytes(maxByteCount);
    while (await reader.appendChunk()) {
      if (this.byteCount > maxByteCount) {
        await reader.cancel();
        throw new RequestError(
          'tooLarge',
          `The download is larger than the expected ${maxByteCount} bytes.`,
        );
      }
      onChunk();
    }
    return this.bytes.subarray(0, this.byteCount);
  }

  /** A byte stream writes into the buffer itself. Expo's fetch gives a stream of separate chunks. */
  private createReader(body: ReadableStream<Bytes>): ChunkReader {
    const byobReader = attempt(() => body.getReader({ mode: 'byob' }));
    if (!isError(byobReader))
      return { appendChunk: () => this.readInPlace(byobReader), cancel: () => byobReader.cancel() };
    const reader = body.getReader();
    return { appendChunk: () => this.copyChunk(reader), cancel: () => reader.cancel() };
  }

  private async readInPlace(reader: ReadableStreamBYOBReader): Promise<boolean> {
    this.reserveBytes(1);
    const { done, value } = await reader.read(this.bytes.subarray(this.byteCount));
    if (!value) return false;
    // `read` detaches the ArrayBuffer, and returns the same memory in a new one.
    this.bytes = new Uint8Array(value.buffer);
    this.byteCount += value.length;
    return !done;
  }

  private async copyChunk(reader: ReadableStreamDefaultReader<Bytes>): Promise<boolean> {
    const { done, value } = await reader.read();
    if (done) return false;
    this.reserveBytes(value.length);
    this.bytes.set(value, this.byteCount);
    this.byteCount += value.length;
    return true;
  }

  private reserveBytes(additionalCount: number): void {
    const requiredCapacity = this.byteCount + additionalCount;
    if (requiredCapacity <= this.bytes.length) return;
    const bytes = new Uint8Array(2 ** Math.ceil(Math.log2(requiredCapacity)));
    bytes.set(this.bytes);
    this.bytes = bytes;
  }
}
