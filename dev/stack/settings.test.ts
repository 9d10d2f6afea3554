import { getLocalUrl, parseSettings } from './settings';

const DATABASE_URL = 'postgres://user@127.0.0.1/postgres';

test('defaults to loopback and the standard ports', () => {
  expect(parseSettings({ DATABASE_URL })).toMatchObject({
    apiAddress: { host: '127.0.0.1', port: 4000 },
    previewPort: 5173,
    metroPort: 8081,
  });
});

test.each([
  ['0.0.0.0:4000', 'http://127.0.0.1:4000'],
  ['[::]:4000', 'http://127.0.0.1:4000'],
  ['[::1]:4001', 'http://[::1]:4001'],
  ['192.0.2.7:4000', 'http://192.0.2.7:4000'],
])('LISTEN_ADDRESS %s has the local URL %s', (LISTEN_ADDRESS, expectedUrl) => {
  expect(getLocalUrl(parseSettings({ DATABASE_URL, LISTEN_ADDRESS }).apiAddress)).toBe(expectedUrl);
});

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/test'],
  ['LISTEN_ADDRESS', '4000'],
  ['LISTEN_ADDRESS', '127.0.0.1:70000'],
  ['PREVIEW_PORT', 'auto'],
  ['STOREFRONT_PAGES_DIRECTORY', 'package.json'],
])('names %s when its value is %s', (variableName, value) => {
  expect(() => parseSettings({ DATABASE_URL, [variableName]: value })).toThrow(variableName);
});
