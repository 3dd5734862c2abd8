import { zipSync } from 'fflate';

import { renderRegisterList } from '@dev/stand-in/union-register-router';

import { buildEdgarDocument, buildEdgarRoutes } from '../../support/edgar-routes';
import { buildDailyMedRoutes } from '../../support/dailymed-stand-in';
import { buildRegisterEntry } from '../../support/eu-builders';
import {
  buildBulletinFeed,
  buildOncologyPage,
  BULLETIN_FEED_URL,
  ONCOLOGY_PAGE_URL,
} from '../../support/fda-announcements';
import { buildPdf, buildSmpcLines } from '../../support/label-builders';
import {
  buildEmaReport,
  buildEmaWorkbook,
  buildHtmlTable,
  buildNovelPage,
  buildPurpleBookCsv,
  COMPILATION_HEADERS,
  EMA_ROW,
} from '../../support/provider-files';
import { buildRegisterProduct, getAnnexUrl } from '../../support/register-annexes';
import { buildOpenFdaApplication } from '../../support/us-builders';
import {
  buildOpinionPage,
  VARIATION_REPORT_URL,
  VARIATION_ROW,
} from '../../support/variation-builders';
import { buildWorkbook } from '../../support/workbook';

const EMA = 'https://www.ema.europa.eu/en/documents';
const REGISTER = 'https://ec.europa.eu/health/documents/community-register/html';
const FDA = 'https://www.fda.gov';
const EU_LABEL_URL = `${EMA}/product-information/velmora-epar-product-information_en.pdf`;
const DRUGS_FDA_URL =
  'https://download.open.fda.gov/drug/drugsfda/drug-drugsfda-0001-of-0001.json.zip';

const REGISTER_PROCEDURES = [
  {
    type: 'Centralised - Authorisation - Switch to non-conditional',
    ema_number: 'EMEA/H/C/9001/R/2',
    decision: { date: '2026-04-24' },
  },
];

const EU_LABEL_DOCUMENT = {
  name: 'Velmora : EPAR - Product Information',
  type: 'product-information',
  ema_product_number: 'EMEA/H/C/009001',
  first_published_date: '2024-04-02T09:00:00Z',
  last_updated_date: '2026-05-01T09:00:00Z',
  document_url: EU_LABEL_URL,
};

const PRESS_FEED = `<rss><channel><item>
  <title>FDA Approves New Treatment for Asthma</title>
  <link>http://example.org/tessaprin</link>
  <description>The FDA approved Tessaprin (tessaprine).</description>
  <pubDate>Fri, 03 Jul 2026 17:40:00 EDT</pubDate>
</item></channel></rss>`;

function buildOpenFdaReply(result: object) {
  return JSON.stringify({
    meta: { last_updated: '2026-07-02', results: { total: 1 } },
    results: [result],
  });
}

async function buildEuReplies() {
  return {
    [`${EMA}/report/medicines-output-medicines-report_en.xlsx`]: await buildEmaWorkbook([EMA_ROW]),
    [VARIATION_REPORT_URL]: buildEmaReport([VARIATION_ROW]),
    [VARIATION_ROW.medicine_url]: buildOpinionPage(),
    [`${EMA}/other/union-list-critical-medicines-en.xlsx`]: await buildWorkbook([
      ['ATC level 5', 'ATC description', 'Route of administration', 'Date of inclusion'],
      ['L01EX99', 'Velmoranib', 'oral use', '01/12/2023'],
    ]),
    [`${EMA}/report/documents-output-epar_documents_json-report_en.json`]: JSON.stringify({
      data: [EU_LABEL_DOCUMENT],
    }),
    [EU_LABEL_URL]: await buildPdf([buildSmpcLines()]),
    'https://ec.europa.eu/health/documents/community-register/ods/ods_products.json':
      JSON.stringify({ data: [buildRegisterProduct()] }),
    [getAnnexUrl()]: await buildPdf([buildSmpcLines()]),
    [`${REGISTER}/reg_hum_act.htm`]: renderRegisterList({
      date: '2026-07-05',
      entries: [buildRegisterEntry()],
    }),
    [`${REGISTER}/h9001.htm`]: `<script>var dataSet_proc = ${JSON.stringify(REGISTER_PROCEDURES)};</script>`,
  };
}

async function buildUsReplies() {
  return {
    'https://api.fda.gov/download.json': JSON.stringify({
      results: { drug: { drugsfda: { partitions: [{ file: DRUGS_FDA_URL }] } } },
    }),
    [DRUGS_FDA_URL]: zipSync({
      'drugsfda.json': new Uint8Array(Buffer.from(buildOpenFdaReply(buildOpenFdaApplication()))),
    }),
    ...buildDailyMedRoutes([{}]),
    'https://www.accessdata.fda.gov/drugsatfda_docs/PurpleBook/2026/purplebook-search-june-data-download.csv':
      buildPurpleBookCsv({}),
    [`${FDA}/drugs/novel-drug-approvals-fda/novel-drug-approvals-2025`]: buildNovelPage(
      '6/9/2025',
      'Orbexa',
    ),
    [`${FDA}/drugs/novel-drug-approvals-fda/novel-drug-approvals-2026`]: buildNovelPage(
      '7/1/2026',
      'Nuvexa',
    ),
    [`${FDA}/media/177921/download?attachment`]: await buildWorkbook([
      COMPILATION_HEADERS,
      ['Veltrana', 'veltranib', 'Norvane', 'NDA', 900001, null, null, '3/14/2024'],
    ]),
    [`${FDA}/about-fda/contact-fda/stay-informed/rss-feeds/press-releases/rss.xml`]: PRESS_FEED,
    [ONCOLOGY_PAGE_URL]: buildOncologyPage({}),
    [BULLETIN_FEED_URL]: buildBulletinFeed({}),
    [`${FDA}/vaccines-blood-biologics/cellular-gene-therapy-products/approved-cellular-and-gene-therapy-products`]:
      buildHtmlTable(
        ['Product &amp; Trade Name', 'Manufacturer'],
        ['DERMAVEX (aldastemcel)', 'Aldane'],
      ),
    [`${FDA}/medical-devices/in-vitro-diagnostics/list-fda-authorized-companion-diagnostic-devices-in-vitro-and-imaging-tools`]:
      buildHtmlTable(
        [
          'Diagnostic Name',
          'Indication',
          'Drug Trade Name',
          'Biomarker(s)',
          'Biomarker(s) (Details)',
          'PMA',
        ],
        [
          'Orvex Panel (Orvex)',
          'Colorectal Cancer',
          'Veltrana NDA 900001',
          'KRAS',
          'G12C',
          'P990001',
        ],
      ),
  };
}

/** Every provider's files on 6 July 2026. */
export async function buildProviderReplies() {
  return {
    ...(await buildEuReplies()),
    ...(await buildUsReplies()),
    ...buildEdgarRoutes([buildEdgarDocument()]),
  };
}
