import { MARKETPLACES } from '../catalog/marketplaces';
import type { DemoMarketplace } from '../catalog/types';

/** The interface text of a product page. */
export interface PageLanguage {
  inStock: string;
  unavailable: string;
  verifiedPurchase: string;
  readMore: string;
  formatRating(rating: number): string;
  formatRatingCount(count: number): string;
  formatReviewDate(date: string): string;
  formatHelpfulVotes(count: number): string;
}

function formatLongDate(date: string, locale: string): string {
  return new Date(date).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
}

function createEnglishLanguage(marketplace: DemoMarketplace, country: string): PageLanguage {
  const { locale } = MARKETPLACES[marketplace];
  return {
    inStock: 'In Stock',
    unavailable: 'Currently unavailable.',
    verifiedPurchase: 'Verified Purchase',
    readMore: 'Read more',
    formatRating: (rating) => `${rating.toFixed(1)} out of 5 stars`,
    formatRatingCount: (count) => `${count.toLocaleString(locale)} global ratings`,
    formatReviewDate: (date) => `Reviewed in ${country} on ${formatLongDate(date, locale)}`,
    formatHelpfulVotes: (count) =>
      `${count === 1 ? 'One person' : `${count} people`} found this helpful`,
  };
}

export const PAGE_LANGUAGES: Record<DemoMarketplace, PageLanguage> = {
  US: createEnglishLanguage('US', 'the United States'),
  UK: createEnglishLanguage('UK', 'the United Kingdom'),
  IN: createEnglishLanguage('IN', 'India'),
  AU: createEnglishLanguage('AU', 'Australia'),
  JP: {
    inStock: '在庫あり。',
    unavailable: '現在在庫切れです。',
    verifiedPurchase: 'Amazonで購入',
    readMore: '続きを読む',
    formatRating: (rating) => `5つ星のうち${rating.toFixed(1)}`,
    formatRatingCount: (count) => `${count.toLocaleString('ja-JP')}グローバルレーティング`,
    formatReviewDate: (date) => `${formatLongDate(date, 'ja-JP')}に日本でレビュー済み`,
    formatHelpfulVotes: (count) => `${count}人のお客様がこれが役に立ったと考えています`,
  },
};
