import { parseReleaseUrl } from '@/services/release-source';

test.each([
  ['https://data.example/daily', 'https://data.example/daily'],
  ['https://data.example/daily/', 'https://data.example/daily'],
  [' https://data.example/daily/manifest.json ', 'https://data.example/daily'],
  ['http://localhost:8000', 'http://localhost:8000'],
  ['http://127.0.0.1:8000', 'http://127.0.0.1:8000'],
])('%s is accepted', (url, expectedUrl) => {
  expect(parseReleaseUrl(url)).toBe(expectedUrl);
});

test.each([
  'http://data.example',
  'http://localhost.data.example',
  'http://localhost@data.example',
  'ftp://data.example',
  'data.example',
])('%s is refused', (url) => {
  expect(() => parseReleaseUrl(url)).toThrow('must start with https://');
});

test.each([undefined, '', ' '])('%p is reported as a missing address', (url) => {
  expect(() => parseReleaseUrl(url)).toThrow('This build has no release address');
});
