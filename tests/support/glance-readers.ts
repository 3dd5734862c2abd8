import { readPassages } from '@release/labels/indications/read-passages';

/** The badge labels of each passage of `text`. */
export function readBadgeLabels(text: string): string[][] {
  return readPassages(text).map(({ badges }) => badges.map(({ label }) => label));
}

export function readPassageTexts(text: string): string[] {
  return readPassages(text).map(({ start, end }) => text.slice(start, end));
}

export function readRuledOutTexts(text: string): string[] {
  return readPassages(text).flatMap(({ ruledOut }) =>
    ruledOut.map(({ start, end }) => text.slice(start, end)),
  );
}
