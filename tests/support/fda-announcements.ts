import { buildHtmlTable } from './provider-files';

export const ONCOLOGY_PAGE_URL =
  'https://www.fda.gov/drugs/cancer-approvals/oncology-cancerhematologic-malignancies-approval-notifications';
export const BULLETIN_FEED_URL = 'https://public.govdelivery.com/topics/USFDA_118/feed.rss';

const NOTIFICATION = {
  title: 'FDA approves veltranib for melanoma',
  path: '/drugs/veltranib-melanoma',
  description:
    'On March 14, 2024, the Food and Drug Administration approved veltranib (Veltrana, Norvane, Inc.) for adults with melanoma.',
  postingDate: '3/20/2024',
};

const BULLETIN = {
  title: 'FDA Approves Treatment for Melanoma',
  link: 'https://example.org/bulletins/1',
  paragraphs: ['FDA has approved Veltrana (veltranib) tablets for adults with melanoma.'],
  pubDate: 'Thu, 14 Mar 2024 21:30:16 -0500',
};

export function buildOncologyPage(...notifications: Partial<typeof NOTIFICATION>[]) {
  const rows = notifications.map((overrides) => {
    const { title, path, description, postingDate } = { ...NOTIFICATION, ...overrides };
    return [`<a href="${path}">${title}</a>`, description, postingDate];
  });
  return buildHtmlTable(['Webpage', 'Description', 'Date'], ...rows);
}

export function buildBulletinFeed(...bulletins: Partial<typeof BULLETIN>[]) {
  const items = bulletins.map((overrides) => {
    const { title, link, paragraphs, pubDate } = { ...BULLETIN, ...overrides };
    const body = `<table><tr><td><p>Masthead</p><h1>${title}</h1><p>${paragraphs.join('</p><p>')}</p></td></tr></table>`;
    return `<item><pubDate>${pubDate}</pubDate><title>${title}</title><link>${link}</link><description><![CDATA[${body}]]></description></item>`;
  });
  return `<rss version="2.0"><channel>${items.join('')}</channel></rss>`;
}
