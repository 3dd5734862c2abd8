import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { escape } from 'he';
import mapValues from 'lodash/mapValues';

import { buildEdgarRoutes, getDocumentUrl } from '../support/edgar-routes';
import {
  buildOncologyPage,
  BULLETIN_FEED_URL,
  ONCOLOGY_PAGE_URL,
} from '../support/fda-announcements';
import { buildHtmlTable } from '../support/provider-files';
import type { ProviderRoutes } from '../support/provider-stand-in';
import { CAPTURES_DIRECTORY } from './support';

const EMA = 'https://www.ema.europa.eu/en/documents';
const VARIATIONS = 'https://www.ema.europa.eu/en/medicines/human/variation';
const REGISTER = 'https://ec.europa.eu/health/documents/community-register';
const FDA = 'https://www.fda.gov';
const DAILYMED = 'https://dailymed.nlm.nih.gov/dailymed/services/v2';
const DRUGS_FDA_URL =
  'https://download.open.fda.gov/drug/drugsfda/drug-drugsfda-0001-of-0001.json.zip';

const FILES_BY_URL = {
  [`${EMA}/report/medicines-output-medicines-report_en.xlsx`]:
    'eu/ema-medicines/2026-07-06/medicines-output-medicines-report_en.xlsx',
  [`${EMA}/other/union-list-critical-medicines-en.xlsx`]:
    'formats/union-list-critical-medicines-en.xlsx',
  [`${EMA}/report/documents-output-epar_documents_json-report_en.json`]:
    'formats/epar-documents.trimmed.json',
  [`${EMA}/product-information/kymriah-epar-product-information_en.pdf`]:
    'eu/smpc/pdf/kymriah-epar-product-information_en.pdf',
  [`${EMA}/report/medicines-output-post_authorisation_json-report_en.json`]:
    'events/eu/post-authorisation/2026-10-04/medicines-output-post_authorisation_json-report_en.trimmed.json',
  [`${VARIATIONS}/enhertu`]: 'events/eu/chmp-pages/variation-enhertu.html',
  [`${VARIATIONS}/jivi`]: 'events/eu/chmp-pages/variation-jivi.html',
  [`${REGISTER}/html/reg_hum_act.htm`]: 'eu/union-register/html/reg_hum_act.htm',
  [`${REGISTER}/html/h001.htm`]: 'eu/union-register/html/h001.htm',
  [`${REGISTER}/html/h1979.htm`]: 'eu/union-register/html/h1979.htm',
  [`${REGISTER}/html/h1251.htm`]: 'events/eu/union-register/h1251.htm',
  [`${REGISTER}/ods/ods_products.json`]: 'labels/eu/ods_products.trimmed.json',
  [DRUGS_FDA_URL]: 'us/drugsfda-bulk/drug-drugsfda_2026-07.converted.json.zip',
  // The only complete edition is older than any that the builder requests.
  'https://www.accessdata.fda.gov/drugsatfda_docs/PurpleBook/2026/purplebook-search-november-data-download.csv':
    'us/cber/purplebook_2025-04.csv',
  [`${FDA}/drugs/novel-drug-approvals-fda/novel-drug-approvals-2026`]:
    'formats/novel-drug-approvals-2026.html',
  [`${FDA}/media/177921/download?attachment`]: 'formats/nme-compilation-1985-2025.xlsx',
  [`${FDA}/about-fda/contact-fda/stay-informed/rss-feeds/press-releases/rss.xml`]:
    'us/feeds/press-releases_2026-10-06.xml',
  [BULLETIN_FEED_URL]: 'events/us/feeds/drug-information-bulletins_2026-11-06.trimmed.xml',
  [`${FDA}/medical-devices/in-vitro-diagnostics/list-fda-authorized-companion-diagnostic-devices-in-vitro-and-imaging-tools`]:
    'formats/companion-diagnostics.tables.html',
  [`${DAILYMED}/spls/0280849d-5c78-4a9d-8941-4eab429f6bd8.xml`]:
    'labels/us/spl-trimmed/shingrix_2026-12.trimmed.xml',
};

function readCapture(file: string) {
  return readFileSync(path.join(CAPTURES_DIRECTORY, file));
}

/** Only the cells of this page were captured. */
function renderCellGenePage() {
  const rows = JSON.parse(String(readCapture('formats/cell-gene-products.cells.json')));
  return buildHtmlTable(
    ['Product &amp; Trade Name', 'Manufacturer'],
    ...rows.map((row) => [
      `<a href="${row.source_url}">${escape(row.product_name)}</a>`,
      escape(row.manufacturer),
    ]),
  );
}

/** Only the text of this page's rows was captured. */
function renderOncologyPage() {
  const rows = parse(readCapture('events/us/oncology/notifications_2026-12-22.converted.tsv'), {
    columns: true,
    delimiter: '\t',
    quote: false,
  });
  return buildOncologyPage(
    ...rows.map(({ date, title, desc }, rowIndex) => ({
      title: escape(title),
      path: `/drugs/notification-${rowIndex}`,
      description: escape(desc),
      postingDate: date,
    })),
  );
}

/** The real search hits. Of their documents, only single sentences were captured. */
function listEdgarDocuments() {
  const { hits } = JSON.parse(String(readCapture('events/us/edgar/efts-pdufa-8k_2026-09-24.json')));
  const sentences = String(
    readCapture('events/us/pdufa/filing-sentences_2025-2026.converted.jsonl'),
  )
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return hits.hits.map((hit) => {
    const sentence = sentences.find(({ secUrl }) => secUrl === getDocumentUrl(hit));
    return { hit, html: `<p>${escape(sentence?.evidenceQuote ?? 'PDUFA')}</p>` };
  });
}

/** The captures at the URLs that the builder requests on 9 January 2027. */
export function buildCaptureRoutes(): ProviderRoutes {
  return {
    ...mapValues(FILES_BY_URL, readCapture),
    ...buildEdgarRoutes(listEdgarDocuments()),
    'https://api.fda.gov/download.json': JSON.stringify({
      results: { drug: { drugsfda: { partitions: [{ file: DRUGS_FDA_URL }] } } },
    }),
    [`${FDA}/vaccines-blood-biologics/cellular-gene-therapy-products/approved-cellular-and-gene-therapy-products`]:
      renderCellGenePage(),
    [ONCOLOGY_PAGE_URL]: renderOncologyPage(),
    [`${DAILYMED}/spls.json`]: (request, response) => {
      const fileName =
        request.query.application_number === 'BLA125614'
          ? 'application_BLA125614_shingrix.json'
          : 'application_NDA020357_empty.json';
      response.end(readCapture(`labels/us/api/${fileName}`));
    },
    'https://api.fda.gov/drug/drugsfda.json': (_request, response) => {
      response.status(404).end(readCapture('us/drugsfda-api/errors/404_NOT_FOUND.json'));
    },
  };
}
