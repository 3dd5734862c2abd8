// FDA's decisions, read from the captures without the builder's readers. Each is "DATE DIGITS".
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import uniqWith from 'lodash/uniqWith';
import zipObject from 'lodash/zipObject';
import moment from 'moment';
import { readSheet } from 'read-excel-file/node';

import { CAPTURES_DIRECTORY } from './support';

const readCapture = (file) => readFileSync(path.join(CAPTURES_DIRECTORY, file));
export const formatDecision = (date, number) =>
  `${date} ${number.replace(/\D/g, '').padStart(6, '0')}`;

const [bulkJson] = Object.values(
  unzipSync(readCapture('us/drugsfda-bulk/drug-drugsfda_2026-07.converted.json.zip')),
);
const applications = JSON.parse(strFromU8(bulkJson)).results.filter(
  ({ application_number }) => !application_number.startsWith('ANDA'),
);

function listSubmissions({ application_number, submissions = [] }, predicate) {
  return submissions
    .filter(
      (submission) =>
        submission.submission_status === 'AP' &&
        submission.submission_status_date > '19000101' &&
        predicate(submission),
    )
    .map((submission) =>
      formatDecision(
        submission.submission_status_date.replace(/(....)(..)/, '$1-$2-'),
        application_number,
      ),
    )
    .sort();
}

export const originals = applications.flatMap((application) =>
  listSubmissions(application, ({ submission_type }) => submission_type === 'ORIG').slice(0, 1),
);

export function listSupplements() {
  const [earlierSupplements, efficacyOriginals] = ['SUPPL', 'ORIG'].map((type) =>
    applications.flatMap((application) =>
      listSubmissions(
        application,
        (submission) =>
          submission.submission_type === type && submission.submission_class_code === 'EFFICACY',
      ),
    ),
  );
  const laterSupplements = gunzipSync(
    readCapture('events/us/efficacy/efficacy-supplements_2019-2026.converted.jsonl.gz'),
  )
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .map((row) => formatDecision(row.decision_date, row.application_number));
  return uniq([
    ...earlierSupplements,
    ...difference(efficacyOriginals, originals),
    ...laterSupplements,
  ]);
}

const getDigits = (decision) => decision.slice(-6);
const parseFullList = (csv) => parse(csv.slice(csv.lastIndexOf('N/R/U')), { columns: true });

/** Oldest first. The newer edition lacks two columns, which the older one supplies. */
function listPresentations() {
  const earlierRows = parseFullList(readCapture('us/cber/purplebook_2025-04.csv').toString());
  const rows = parseFullList(
    gunzipSync(
      readCapture('labels/us/purple-book/purplebook-november-2026.trimmed.csv.gz'),
    ).toString(),
  );
  const getKey = (row) => `${Number(row['BLA Number'])} ${row['Product Number']}`;
  const earlierRowsByKey = new Map(earlierRows.map((row) => [getKey(row), row]));
  const presentations = rows
    .filter((row) => row['Approval Date'])
    .map((row) => {
      const earlierRow = earlierRowsByKey.get(getKey(row));
      return {
        digits: row['BLA Number'].padStart(6, '0'),
        date: moment.utc(row['Approval Date'], 'MMMM D, YYYY').format('YYYY-MM-DD'),
        name: row['Proprietary Name'],
        ingredient: row['Proper Name'].toLowerCase(),
        company: earlierRow?.Applicant,
        isSupplement: earlierRow?.['Submission Type'] === 'Supplement',
      };
    });
  return sortBy(presentations, 'date');
}

/** A licence's first date counts unless it is a supplement's, or shared by one company's old licences. */
function listFirstLicences(presentations) {
  const legacyOriginals = presentations.filter(
    ({ digits, isSupplement }) => digits.startsWith('10') && !isSupplement,
  );
  const isShared = ({ digits, date, company }) =>
    digits.startsWith('10') &&
    legacyOriginals.some(
      (other) => other.digits !== digits && other.date === date && other.company === company,
    );
  return uniqBy(sortBy(presentations, 'date', 'isSupplement'), 'digits').filter(
    (presentation) => !presentation.isSupplement && !isShared(presentation),
  );
}

/** Each brand after a licence's first. That may be one which only Drugs@FDA still lists. */
function listFurtherBrands(presentations) {
  return Object.entries(groupBy(presentations, 'digits')).flatMap(([digits, rows]) => {
    const listBrands = (name) =>
      name
        .toLowerCase()
        .replace('n/a', '')
        .split('/')
        .map((part) => part.trim().split(/[ ,-]/)[0])
        .filter((word) => !rows[0].ingredient.includes(word));
    const products =
      applications.find(({ application_number }) => application_number.endsWith(digits))
        ?.products ?? [];
    const unlistedProducts = products
      .map(({ brand_name }) => ({ name: brand_name }))
      .filter(
        ({ name }) => !rows.some((row) => listBrands(row.name).includes(listBrands(name)[0])),
      );
    return uniqWith(
      [...unlistedProducts, ...rows].filter(({ name }) => listBrands(name).length > 0),
      (first, second) => intersection(listBrands(first.name), listBrands(second.name)).length > 0,
    ).slice(1);
  });
}

async function listCompilationApprovals() {
  const [headers, ...rows] = await readSheet(readCapture('formats/nme-compilation-1985-2025.xlsx'));
  const columns = headers.map((header) => header?.trim());
  return rows.flatMap((cells) => {
    const row = zipObject(columns, cells);
    const date = moment.utc(row['FDA Approval Date'], 'M/D/YYYY').format('YYYY-MM-DD');
    return [1, 2, 3]
      .map((index) => row[`Application Number(${index})`])
      .filter(Boolean)
      .map((number) => formatDecision(date, String(number)));
  });
}

/** One for each application, from the first source that dates it, and one for each further brand. */
export async function listApprovals() {
  const presentations = listPresentations();
  const formatPresentation = ({ date, digits }) => formatDecision(date, digits);
  const candidates = [
    ...originals,
    ...(await listCompilationApprovals()),
    ...listFirstLicences(presentations).map(formatPresentation),
  ];
  return [
    ...uniqBy(candidates, getDigits),
    ...listFurtherBrands(presentations).map(formatPresentation),
  ];
}
