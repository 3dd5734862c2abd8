const OWNERSHIP_REMARK = /(?:, an?|,? (?:d\/b\/a|dba|sub|div)) .*$| ?\[.*$/i;
const LEGAL_FORM =
  /,? (?:(?:and|&) )?(?:inc|incorporated|llc|l\.l\.c|l\.?p|ltd|limited|corp|corporation|co|company|gmbh|kg|ag|ab|a\/s|as|asa|s\.?a|s\.?a\.?s|s\.?p\.?a|s\.?r\.?l|s\.?l|s\.?l\.?u|b\.?v|n\.?v|c\.?v|dac|plc|pvt|pte|pty|ulc|eeig|oy|d\.d|s\.r\.o|\(publ\))\.?,?$/i;

/** "Norvane Pharma GmbH & Co. KG" gives "Norvane Pharma". */
export function shortenCompanyName(company: string): string {
  const shortened = company.replace(OWNERSHIP_REMARK, '').replace(LEGAL_FORM, '');
  return shortened === company ? company : shortenCompanyName(shortened);
}
