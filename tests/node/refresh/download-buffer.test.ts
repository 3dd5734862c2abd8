import { DownloadBuffer } from '@/services/download-buffer';

describe.each([
  ["Expo's stream of chunks", undefined],
  ['a byte stream', 'bytes'],
])('from %s', (_description, type) => {
  function readChunks(buffer, chunks, maxByteCount = Infinity, cancel = jest.fn()) {
    const body = new ReadableStream({
      type,
      cancel,
      start(controller) {
        for (const chunk of chunks) controller.enqueue(new TextEncoder().encode(chunk));
        controller.close();
      },
    });
    return buffer.readBody(body, maxByteCount, jest.fn());
  }
  const decodeText = (bytes) => new TextDecoder().decode(bytes);

  test('a body that outgrows the buffer is read whole', async () => {
    const chunks = ['a', 'b', 'c'].map((letter) => letter.repeat(65_536));
    expect(decodeText(await readChunks(new DownloadBuffer(), chunks))).toBe(chunks.join(''));
  });

  test('a shorter body holds no byte of the one before', async () => {
    const buffer = new DownloadBuffer();
    await readChunks(buffer, ['first body']);
    expect(decodeText(await readChunks(buffer, ['next']))).toBe('next');
  });

  test('a body of exactly maxByteCount is accepted', async () => {
    expect(decodeText(await readChunks(new DownloadBuffer(), ['ab', 'cd'], 4))).toBe('abcd');
  });

  test('a body one byte over maxByteCount is refused', async () => {
    await expect(readChunks(new DownloadBuffer(), ['ab', 'cd'], 3)).rejects.toMatchObject({
      failure: 'tooLarge',
    });
  });

  test('the rest of a refused body is cancelled', async () => {
    const cancel = jest.fn();
    await readChunks(new DownloadBuffer(), ['abcd', 'e'.repeat(1e5)], 3, cancel).catch(jest.fn());
    expect(cancel).toHaveBeenCalled();
  });
});
