import { buildProductUrl } from './marketplaces';
import { DAYPACK, KETTLE } from './products';
import type { DemoLink, DemoListing } from './types';

export const SHORT_LINK = { url: 'https://a.co/d/demo005', target: DAYPACK };

/** The store answers this short link with status 503. */
export const FAILING_SHORT_LINK_URL = 'https://a.co/d/demo503';

export const RETIRED_VARIANT = {
  productId: 'B0DEMO0015',
  marketplace: 'US',
  title: 'Halden Gooseneck Kettle, 0.6 L',
  description: 'The store serves a different product',
  servedProduct: KETTLE,
} as const;

/** Blocks pause a whole marketplace, so no other demo product is on this one. */
export const BLOCKED_LISTING: DemoListing = {
  productId: 'B0DEMO0016',
  marketplace: 'AU',
  title: 'Blocked page',
  description: 'The store answers with a robot check',
};

export const MISSING_LISTING: DemoListing = {
  productId: 'B0DEMO0017',
  marketplace: 'US',
  title: 'Removed product',
  description: 'The store answers with its not-found page',
};

export function buildDemoLink(listing: DemoListing, price: string | null): DemoLink {
  const { productId, marketplace, title, description } = listing;
  return { productId, marketplace, title, url: buildProductUrl(listing), price, description };
}

/** The links that do not lead straight to a product of their own. */
export const SPECIAL_LINKS: DemoLink[] = [
  { ...buildDemoLink(SHORT_LINK.target, null), url: SHORT_LINK.url, description: 'A short link' },
  ...[RETIRED_VARIANT, BLOCKED_LISTING, MISSING_LISTING].map((listing) =>
    buildDemoLink(listing, null),
  ),
];
