export const SET_ID = '00000000-0000-4000-8000-000000000001';

export function buildSection(code: string, title: string, content: string) {
  return `<component><section><code code="${code}"/><title>${title}</title>${content}</section></component>`;
}

export function buildIndications(narrative: string) {
  return buildSection('34067-9', '1 INDICATIONS AND USAGE', `<text>${narrative}</text>`);
}

/** An SPL document. `product` is further markup inside its one product. */
export function buildSpl({
  setId = SET_ID,
  versionNumber = 1,
  labeler = 'Norvane, Inc.',
  name = 'VELTRANA',
  applicationNumber = 'NDA900001',
  isRepackaged = false,
  product = '<formCode displayName="TABLET, FILM COATED"/>',
  sections = buildIndications('VELTRANA is indicated for gout in adults.'),
} = {}) {
  const sourceProduct =
    '<asEquivalentEntity><definingMaterialKind><code code="0000-1"/></definingMaterialKind></asEquivalentEntity>';
  const listing = `<subject><manufacturedProduct>
    <manufacturedProduct><name>${name}</name>${product}${isRepackaged ? sourceProduct : ''}</manufacturedProduct>
    <subjectOf><approval><id extension="${applicationNumber}"/></approval></subjectOf>
  </manufacturedProduct></subject>`;
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
    <document xmlns="urn:hl7-org:v3">
      <effectiveTime value="20260115"/><setId root="${setId}"/><versionNumber value="${versionNumber}"/>
      <author><assignedEntity><representedOrganization><name>${labeler}</name></representedOrganization></assignedEntity></author>
      <component><structuredBody>${buildSection('48780-1', '', listing)}${sections}</structuredBody></component>
    </document>`);
}
