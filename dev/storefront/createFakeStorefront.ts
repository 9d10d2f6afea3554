import { Hono } from 'hono';

import { buildReviews } from '../catalog/history';
import { createImageRoutes } from '../catalog/images';
import { PAGE_REVIEW_COUNT } from '../catalog/importFiles';
import {
  BLOCKED_LISTING,
  buildDemoLink,
  FAILING_SHORT_LINK_URL,
  RETIRED_VARIANT,
  SHORT_LINK,
  SPECIAL_LINKS,
} from '../catalog/links';
import { buildProductUrl, formatDecimal, MARKETPLACES } from '../catalog/marketplaces';
import { BULK_PRODUCTS, DEMO_PRODUCTS } from '../catalog/products';
import type { DemoLink, DemoProduct, DemoReview } from '../catalog/types';
import { IMAGE_DIRECTORY, renderProductPage } from './productPage';
import { findSavedPage } from './savedPages';

const ROBOTS_FILE = 'User-agent: *\nDisallow: /ap/signin\nDisallow: /gp/cart\n';
const ROBOT_CHECK_PAGE =
  '<!doctype html><html><title>Robot check</title><form action="/errors/validateCaptcha"></form></html>';
const NOT_FOUND_PAGE = '<!doctype html><html><title>Page Not Found</title></html>';

export interface FakeStorefront {
  fetch(request: Request): Promise<Response>;
  listLinks(): DemoLink[];
  /** Gives the product a new offer at `price`. Returns false for an unknown `productId`. */
  setPrice(productId: string, price: number): boolean;
}

interface ProductPageData {
  product: DemoProduct;
  reviews: DemoReview[];
}

function getGatewayPath(url: string): string {
  return url.replace('https://', '/');
}

function getOwnCurrencyPrice({ offer, marketplace }: DemoProduct): string | null {
  const { currency } = MARKETPLACES[marketplace];
  return offer && !offer.currency ? formatDecimal(offer.price, currency) : null;
}

/** Creates a store that answers `/{host}{path}` from the demo catalog and `pagesDirectory`. */
export function createFakeStorefront(pagesDirectory?: string): FakeStorefront {
  // The reviews are dated once, so that they still equal the imported ones after midnight.
  const pages = [...DEMO_PRODUCTS, ...BULK_PRODUCTS].map((product): ProductPageData => ({
    product,
    reviews: buildReviews(product).slice(0, PAGE_REVIEW_COUNT),
  }));
  const findPage = (productId: string): ProductPageData | undefined =>
    pages.find((page) => page.product.productId === productId);

  const app = new Hono();
  app.route(`/${IMAGE_DIRECTORY}`, createImageRoutes());
  app.get('/:host/robots.txt', (context) => context.text(ROBOTS_FILE));
  app.get(getGatewayPath(SHORT_LINK.url), (context) =>
    context.redirect(`${buildProductUrl(SHORT_LINK.target)}?ref_=share`, 301),
  );
  app.get(getGatewayPath(FAILING_SHORT_LINK_URL), (context) => context.body(null, 503));
  app.get(getGatewayPath(buildProductUrl(BLOCKED_LISTING)), (context) =>
    context.html(ROBOT_CHECK_PAGE),
  );
  app.get('/:host/dp/:productId', async (context) => {
    const { host, productId } = context.req.param();
    const isRetired = productId === RETIRED_VARIANT.productId;
    const page = findPage(isRetired ? RETIRED_VARIANT.servedProduct.productId : productId);
    if (page && MARKETPLACES[page.product.marketplace].host === host) {
      return context.html(renderProductPage(page.product, page.reviews));
    }
    const savedPage = pagesDirectory && (await findSavedPage(pagesDirectory, host, productId));
    return savedPage || context.notFound();
  });
  app.notFound((context) => context.html(NOT_FOUND_PAGE, 404));

  return {
    fetch: async (request) => app.fetch(request),
    listLinks: () => [
      ...pages
        .slice(0, DEMO_PRODUCTS.length)
        .map(({ product }) => buildDemoLink(product, getOwnCurrencyPrice(product))),
      ...SPECIAL_LINKS,
    ],
    setPrice(productId, price) {
      const page = findPage(productId);
      if (page) {
        const { offer } = page.product;
        page.product = { ...page.product, offer: { price, listPrice: offer?.listPrice } };
      }
      return page !== undefined;
    },
  };
}
