import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { load } from 'cheerio';

import { readSplBytes } from '@dev/captures/labels/us-label-captures';
import { readSpl } from '@release/labels/documents/spl/read-spl';
import { listBlockLines } from '@release/labels/documents/block-lines';
import { compareLabels } from '@release/labels/changes/compare-labels';
import { findTargets } from '@release/labels/targets/find-targets';
import { readListing } from '@release/sources/labels/dailymed';

import { buildRecordLabel, buildSections } from '../support/label-builders';
import { CAPTURES_DIRECTORY } from './support';

const SPL_DIRECTORY = path.join(CAPTURES_DIRECTORY, 'labels/us/spl');
const readBytes = (fileName: string) => readSplBytes(path.join(SPL_DIRECTORY, fileName));
const readLabel = async (fileName: string) => readSpl(await readBytes(fileName));

/** Uses another parser than the reader, and finds the section by its title instead of its code. */
function extractSection($, titlePattern: RegExp) {
  const section = $('structuredBody > component > section').filter((_, element) =>
    titlePattern.test($(element).children('title').text()),
  );
  const bullets = section
    .find('item > caption')
    .filter((_, caption) => !/\d/.test($(caption).text()));
  section.children('title').add(bullets).add(section.find('excerpt, observationMedia')).remove();
  return section.text();
}

describe.each(readdirSync(SPL_DIRECTORY))('%s', (fileName) => {
  let label, $;
  beforeAll(async () => {
    const bytes = await readBytes(fileName);
    [label, $] = [readSpl(bytes), load(bytes.toString(), { xml: true })];
  });
  afterAll(() => ($ = null));

  test('section 1 equals an independent extraction, bullets and spacing aside', () => {
    const normalise = (text: string) => text.normalize('NFKC').replace(/[\s•◦▪·\u200b]/g, '');
    expect(normalise(label.indicationText)).toBe(
      normalise(extractSection($, /INDICATIONS\s+AND\s+USAGE/)),
    );
  });

  test('section 2 has every letter of an independent extraction, and no other', () => {
    const sortLetters = (text: string) => text.normalize('NFKC').match(/\p{L}/gu)?.sort().join('');
    expect(sortLetters(label.dosing.flatMap(listOwnLines).join(''))).toBe(
      sortLetters(extractSection($, /DOSAGE\s+AND\s+ADMINISTRATION/)),
    );
  });
});

function listOwnLines(block) {
  const rows = block.rows?.map((row) => row.filter((cell) => !cell.continuesRowSpan));
  return listBlockLines({ ...block, rows });
}

test.each([
  ['cipro_v32.xml.gz', 'ciprofloxacin', 'Topoisomerase IV'],
  ['truvada_v32.xml.gz', 'emtricitabine', 'Reverse transcriptase'],
  ['zithromax_v49.xml.gz', 'azithromycin', 'Bacterial ribosome'],
])('%s states the target of %s in section 12.4', async (fileName, ingredient, name) => {
  const label = buildRecordLabel({ region: 'US', presentations: [await readLabel(fileName)] });
  expect(findTargets(label, { name: '', ingredient })).toContainEqual({
    name,
    sourceSection: 'Section 12.4',
  });
});

test("every row of DailyMed's recorded listings is read", () => {
  const directory = path.join(CAPTURES_DIRECTORY, 'labels/us/api');
  const replies = readdirSync(directory)
    .filter((fileName) => /^(?:application|paging|setid)_/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  expect(replies.map((json) => readListing(json).sets.filter((set) => set.labeler).length)).toEqual(
    replies.map((json) => JSON.parse(json).data.length),
  );
});

test.each([
  ['eu/label-versions/smpc-4.1-history', 1048, 164, ['Reyataz']],
  ['us/label-versions/indications-and-boxed-history', 842, 276, []],
])(
  'in %s, exactly the pairs with other words or comparison signs are changes',
  (file, pairCount, sameWordsCount, signChanges) => {
    const bytes = readFileSync(path.join(CAPTURES_DIRECTORY, `events/${file}.converted.jsonl.gz`));
    const products = gunzipSync(bytes)
      .toString()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    const pairs = products.flatMap(({ name, versions }) =>
      versions.slice(1).map((version, index) => {
        const texts = [versions[index].text ?? '', version.text ?? ''];
        const [oldLabel, newLabel] = texts.map((indicationText) => [
          buildSections({ indicationText }),
        ]);
        const [oldWords, newWords] = texts.map((text) =>
          text.toLowerCase().replace(/[^a-z0-9]/g, ''),
        );
        const isChange = compareLabels(oldLabel, newLabel, 'indications').length > 0;
        return { name, isChange, hasSameWords: oldWords === newWords };
      }),
    );
    expect(pairs).toHaveLength(pairCount);
    expect(pairs.filter((pair) => pair.hasSameWords)).toHaveLength(sameWordsCount);
    expect(
      pairs.filter((pair) => pair.isChange === pair.hasSameWords).map(({ name }) => name),
    ).toEqual(signChanges);
  },
);
