import { type Link, MAX_LINK_TEXT_LENGTH, parseLink } from './link';

declare const process: { env: Record<string, string | undefined> };

type LinkCase = { form: string; input: string; expected: Link & { url?: string } };

// LINK_CASES_FILE is the absolute path of another table in the same format.
const cases = jest.requireActual<LinkCase[]>(
  process.env.LINK_CASES_FILE ?? '../../test/link-cases.json',
);

test.each(cases)('$form: $input', ({ input, expected }) => {
  // Only the server needs a short link's URL.
  expect(parseLink(input)).toEqual({ ...expected, url: undefined });
});

test('the length limit counts UTF-16 code units', () => {
  const url = ' https://amazon.de/dp/B0TEST0001';
  const text = '😀'.repeat((MAX_LINK_TEXT_LENGTH - url.length) / 2) + url;

  expect(text).toHaveLength(4096);
  expect(parseLink(text).kind).toBe('product');
  expect(parseLink(`${text} `).kind).toBe('unsupported');
});
