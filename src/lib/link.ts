// Finds a product link in pasted or shared text. The server's `storefront::parse_link` implements
// the same rules, and both test suites read test/link-cases.json. The global `URL` is not used,
// because React Native's polyfill misreads hosts.

export type Link =
  | { kind: 'product'; productId: string; marketplace: string }
  | { kind: 'shortLink' }
  | { kind: 'unsupported' };

type UrlParts = { host: string; path: string; query: string };

/** The longest accepted text, in UTF-16 code units. */
export const MAX_LINK_TEXT_LENGTH = 4096;

/** An alias of the US marketplace that also accepts a bare ID as the path. */
const US_ALIAS_DOMAIN = 'amzn.com';
const MARKETPLACE_BY_DOMAIN = new Map([
  [US_ALIAS_DOMAIN, 'US'],
  ['amazon.com', 'US'],
  ['amazon.ca', 'CA'],
  ['amazon.com.mx', 'MX'],
  ['amazon.com.br', 'BR'],
  ['amazon.co.uk', 'UK'],
  ['amazon.ie', 'IE'],
  ['amazon.de', 'DE'],
  ['amazon.fr', 'FR'],
  ['amazon.it', 'IT'],
  ['amazon.es', 'ES'],
  ['amazon.nl', 'NL'],
  ['amazon.com.be', 'BE'],
  ['amazon.se', 'SE'],
  ['amazon.pl', 'PL'],
  ['amazon.com.tr', 'TR'],
  ['amazon.ae', 'AE'],
  ['amazon.sa', 'SA'],
  ['amazon.eg', 'EG'],
  ['amazon.co.za', 'ZA'],
  ['amazon.in', 'IN'],
  ['amazon.co.jp', 'JP'],
  ['amazon.sg', 'SG'],
  ['amazon.com.au', 'AU'],
]);
const SHORT_LINK_HOSTS = ['a.co', 'amzn.to', 'amzn.eu', 'amzn.in', 'amzn.asia', 'link.amazon'];
const SUBDOMAIN = /^(?:www|smile|m)\./;

/** Whitespace, invisible formatting characters, and punctuation that surrounds a URL in prose. */
const TOKEN_SEPARATOR = /[\s\u200B-\u200F\u202A-\u202E\u2060-\u206F<>"[\],]/;
/** Captures host, path and query. User information and other ports do not match. */
const URL_PATTERN =
  /^[^a-z0-9]*(?:https?:\/\/)?([a-z0-9][a-z0-9.-]*\.[a-z]+)(?::443|:80)?(\/[^?#]*)(\?[^#]*)?/i;
const SCHEME_SUFFIX = /https?$/i;
const SHORT_LINK_PATH = /^\/(?:d\/)?[A-Za-z0-9][\w-]{1,31}\/?(?:$|[^\w/-])/;
const PRODUCT_PATH = new RegExp(
  '/(?:dp|dp/product|gp/product|gp/product/glance|gp/aw/(?:d|cr|ol|reviews)' +
    '|gp/offer-listing|product-reviews|portal/customer-reviews' +
    '|(?:exec/obidos|o)/(?:asin|tg/detail/-))/([a-z0-9]{10})(?:$|[^a-z0-9-])',
  'i',
);
// A ten-letter word can stand at the ID's position in these two paths, so a digit is required.
const CATEGORY_PATH = /^\/d(?:\/[^/]+){0,2}\/([Bb0-9][0-9][A-Za-z0-9]{8})(?:$|[^A-Za-z0-9-])/;
const BARE_ID_PATH = /^\/([Bb0-9][0-9][A-Za-z0-9]{8})(?:$|[^A-Za-z0-9-])/;
const REVIEW_PATH = /^(?:\/-\/[A-Za-z_]+)?\/(?:gp\/customer-reviews|review)\//;
const ID_PARAMETER = /[?&]asin=([a-z0-9]{10})(?:$|[^a-z0-9-])/i;
/** Sponsored results and links in Amazon's emails carry their target in a query parameter. */
const REDIRECT_PATH =
  /^(?:\/-\/[A-Za-z_]+)?\/(?:sspa\/click|gp\/slredirect\/|gp\/r\.html|gp\/redirect\.html)/;
const TARGET_PARAMETER = /[?&](?:url|U|location)=([^&]*)/;
const ASCII_ESCAPE = /%[0-7][0-9a-f]/gi;

/** Returns the first product link or short link in `text`. */
export function parseLink(text: string): Link {
  if (text.length <= MAX_LINK_TEXT_LENGTH) {
    for (const token of text.split(TOKEN_SEPARATOR)) {
      const link = parseUrl(stripLeadingText(token));
      if (link) return link;
    }
  }
  return { kind: 'unsupported' };
}

/** Removes text that precedes `http://` or `https://` with no separator, as in Japanese shares. */
function stripLeadingText(token: string): string {
  const index = token.indexOf('://');
  const hasLeadingText =
    index >= 0 && !URL_PATTERN.test(token) && SCHEME_SUFFIX.test(token.slice(0, index));
  return hasLeadingText ? token.slice(index + '://'.length) : token;
}

function parseUrl(url: string): Link | undefined {
  const parts = splitUrl(url);
  if (!parts) return undefined;
  if (SHORT_LINK_HOSTS.includes(parts.host)) {
    return SHORT_LINK_PATH.test(parts.path) ? { kind: 'shortLink' } : undefined;
  }
  return REDIRECT_PATH.test(parts.path) ? findRedirectTarget(parts) : findProduct(parts);
}

function splitUrl(url: string): UrlParts | undefined {
  const [, host, path, query = ''] = URL_PATTERN.exec(url) ?? [];
  return host && path ? { host: host.toLowerCase(), path, query } : undefined;
}

function findRedirectTarget({ host, query }: UrlParts): Link | undefined {
  // Only ASCII escapes are decoded, because `decodeURIComponent` throws on malformed UTF-8.
  const target = TARGET_PARAMETER.exec(query)?.[1]?.replace(ASCII_ESCAPE, decodeURIComponent);
  if (!target || !findMarketplace(host)) return undefined;
  const isRelative = target.startsWith('/') && !target.startsWith('//');
  const parts = splitUrl(isRelative ? host + target : target);
  return parts && findProduct(parts);
}

function findProduct(parts: UrlParts): Link | undefined {
  const marketplace = findMarketplace(parts.host);
  const productId = findProductId(parts)?.toUpperCase();
  return marketplace && productId ? { kind: 'product', productId, marketplace } : undefined;
}

function findProductId({ host, path, query }: UrlParts): string | undefined {
  let match = PRODUCT_PATH.exec(path) ?? CATEGORY_PATH.exec(path);
  if (!match && REVIEW_PATH.test(path)) match = ID_PARAMETER.exec(query);
  if (!match && stripSubdomain(host) === US_ALIAS_DOMAIN) match = BARE_ID_PATH.exec(path);
  return match?.[1];
}

function findMarketplace(host: string): string | undefined {
  return MARKETPLACE_BY_DOMAIN.get(stripSubdomain(host));
}

function stripSubdomain(host: string): string {
  return host.replace(SUBDOMAIN, '');
}
