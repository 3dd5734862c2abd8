if (!process.env.CAPTURES_DIRECTORY) {
  throw new Error('Set CAPTURES_DIRECTORY to the directory that holds eu/, us/ and live/');
}

export const CAPTURES_DIRECTORY: string = process.env.CAPTURES_DIRECTORY;
