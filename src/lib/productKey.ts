/** Identifies a product: the same ID can exist in several marketplaces. */
export interface ProductKey {
  productId: string;
  marketplace: string;
}

export function serializeProductKey({ marketplace, productId }: ProductKey): string {
  return `${marketplace}:${productId}`;
}

export function isSameProduct(first: ProductKey, second: ProductKey): boolean {
  return first.productId === second.productId && first.marketplace === second.marketplace;
}

/** Copies the key fields only, so that route parameters and stored keys hold nothing else. */
export function pickProductKey({ productId, marketplace }: ProductKey): ProductKey {
  return { productId, marketplace };
}
