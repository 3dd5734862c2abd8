const REGISTER_URL = 'https://ec.europa.eu/health/documents/community-register';

export function getAnnexUrl(date = '2026-03-02', procedureId = 9001) {
  const directory = `${date.slice(0, 4)}/${date.replaceAll('-', '')}${procedureId}`;
  return `${REGISTER_URL}/${directory}/anx_${procedureId}_en.pdf`;
}

/** A row of `ods_products.json`, whose links begin `http://`. */
export function buildRegisterProduct({
  serialNumber = 9001,
  name = 'Velmora',
  date = '2026-03-02',
} = {}) {
  return {
    URI: `${REGISTER_URL}/html/h${serialNumber}.htm`,
    Type: 'Human',
    Category: 'Centrally authorised',
    Status: 'Active',
    Name: [{ LanguageCode: 'EN', Text: name }],
    EUNumber: `EU/1/24/${serialNumber}`,
    EMALink: `https://www.ema.europa.eu/en/medicines/human/EPAR/${name.toLowerCase()}`,
    CurrentAnnexLink: [
      { LanguageCode: 'EN', URI: getAnnexUrl(date, serialNumber).replace('https:', 'http:') },
    ],
  };
}
