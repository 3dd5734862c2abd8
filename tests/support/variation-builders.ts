import { readOpinionSummary } from '@release/sources/eu/opinion-page';

export const VARIATION_REPORT_URL =
  'https://www.ema.europa.eu/en/documents/report/medicines-output-post_authorisation_json-report_en.json';

/** A row of EMA's post-authorisation report. */
export const VARIATION_ROW = {
  category: 'Human',
  name_of_medicine: 'Velmora',
  ema_product_number: 'EMEA/H/C/009001',
  post_authorisation_procedure_status: 'Opinion',
  post_authorisation_opinion_status: 'Positive',
  post_authorisation_opinion_date: '25/06/2026',
  withdrawal_of_application_date: '',
  first_published_date: '26/06/2026',
  last_updated_date: '',
  medicine_url: 'https://www.ema.europa.eu/en/medicines/human/variation/velmora',
};

export const NEW_INDICATION = 'Velmora is indicated for the treatment of gout.';

export function buildSummary(wordingHtml = NEW_INDICATION, change = 'a new indication') {
  return `<p>On 25 June 2026 the CHMP adopted a positive opinion on Velmora.</p>
    <p>The CHMP adopted ${change} as follows:<sup>1</sup></p><p>${wordingHtml}</p>
    <p>For information, the full indications will be as follows:</p>
    <p>Velmora is indicated for the treatment of melanoma.</p>`;
}

export function buildOpinionPage({ summary = buildSummary(), date = '25/06/2026' } = {}) {
  return `<div class="ema-post-authorisation__field-ema-web-summary">${summary}</div>
    <dl><dt>EMA product number</dt><dd>EMEA/H/C/009001</dd>
    <dt>Date of opinion</dt><dd>${date}</dd><dt>Status</dt><dd>Positive</dd></dl>`;
}

export function buildWithdrawalPage(request = 'for the use of Velmora in the treatment of asthma') {
  return `<h1>Velmora - withdrawal of application for variation to marketing authorisation</h1>
    <p>Northfield Pharma B.V. withdrew its application ${request}. Velmora treats melanoma.</p>
    <p>The company withdrew the application on 10 July 2026.</p>
    <dl><dt>EMA product number</dt><dd>EMEA/H/C/009001</dd>
    <dt>Date of withdrawal</dt><dd>10/07/2026</dd></dl>`;
}

export function readWording(wordingHtml: string) {
  return readOpinionSummary(buildSummary(wordingHtml, 'an extension to the indication')).wording;
}
