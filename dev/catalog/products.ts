import { DAYPACK_REVIEWS } from './reviews/daypack';
import { DUTCH_OVEN_REVIEWS } from './reviews/dutchOven';
import { HEADPHONE_REVIEWS } from './reviews/headphones';
import { KETTLE_REVIEWS } from './reviews/kettle';
import {
  CAMERA_REVIEWS,
  LAMP_REVIEWS,
  LAPTOP_REVIEWS,
  PLANTER_REVIEWS,
  RICE_COOKER_REVIEWS,
} from './reviews/pageOnly';
import { POWER_BANK_REVIEWS } from './reviews/powerBank';
import { VACUUM_REVIEWS } from './reviews/vacuum';
import type { DemoProduct } from './types';

export const HEADPHONES: DemoProduct = {
  productId: 'B0DEMO0001',
  marketplace: 'US',
  title: 'Norvia Q30 Wireless Headphones, Noise Cancelling',
  description: 'Solid with a safety warning, every flag, an inflated discount',
  illustration: 'headphones',
  offer: { price: 52, listPrice: 99.99 },
  ratings: { average: 4.6, count: 4210, percentages: [77, 13, 4, 2, 4] },
  reviewGroups: HEADPHONE_REVIEWS,
  priceHistory: {
    // prettier-ignore
    steps: {
      730: 79, 668: 74, 640: 79, 590: 72, 541: 59, 538: 72, 470: 69, 412: 54, 405: 69, 352: 64,
      344: 69, 320: 59, 315: 69, 297: 66, 272: 62, 250: 66, 228: 64, 186: 47, 183: 64, 163: 61,
      140: 63, 118: 58, 101: 52, 98: 62, 74: 59, 51: 44, 45: 57, 30: 59, 14: 55, 7: 52,
    },
  },
};

export const KETTLE: DemoProduct = {
  productId: 'B0DEMO0002',
  marketplace: 'US',
  title: 'Halden Gooseneck Kettle, 0.9 L',
  description: 'Recommended, no red flags, a real discount',
  illustration: 'kettle',
  offer: { price: 39.95, listPrice: 54.95 },
  ratings: { average: 4.7, count: 1873, percentages: [80, 13, 4, 1, 2] },
  reviewGroups: KETTLE_REVIEWS,
  priceHistory: { steps: { 540: 54.95, 49: 41.95, 43: 54.95, 3: 39.95 }, hasSales: true },
};

export const POWER_BANK: DemoProduct = {
  productId: 'B0DEMO0003',
  marketplace: 'US',
  title: 'Voltique 30000 mAh Power Bank, 22.5 W Fast Charging',
  description: 'Avoid: paid reviews hide fire reports',
  illustration: 'power-bank',
  offer: { price: 19.99, listPrice: 79.99 },
  ratings: { average: 4.5, count: 2964, percentages: [81, 5, 2, 2, 10] },
  reviewGroups: POWER_BANK_REVIEWS,
  priceHistory: {
    steps: { 400: 24.99, 310: 21.99, 190: 16.99, 170: 22.99, 60: 21.99, 16: 19.99 },
    hasSales: true,
  },
};

export const VACUUM: DemoProduct = {
  productId: 'B0DEMO0004',
  marketplace: 'US',
  title: 'Sweepr S5 Robot Vacuum and Mop',
  description: 'Caution, a falling trend, gaps in the price history',
  illustration: 'vacuum',
  offer: { price: 189 },
  ratings: { average: 4.1, count: 918, percentages: [60, 16, 7, 5, 12] },
  reviewGroups: VACUUM_REVIEWS,
  priceHistory: {
    steps: { 600: 249, 420: 229, 290: null, 255: 219, 130: 199, 72: null, 58: 199, 10: 189 },
    hasSales: true,
  },
};

export const DAYPACK: DemoProduct = {
  productId: 'B0DEMO0005',
  marketplace: 'US',
  title: 'Tarn 28 L Daypack',
  description: 'A one-star campaign, ten years of prices, above average today',
  illustration: 'daypack',
  offer: { price: 64.5 },
  ratings: { average: 4.4, count: 7645, percentages: [70, 16, 4, 2, 8] },
  reviewGroups: DAYPACK_REVIEWS,
  priceHistory: {
    // prettier-ignore
    steps: {
      3653: 44.5, 3100: 46.5, 2600: 49.5, 2480: null, 2390: 49.5, 1900: 54.5, 1500: 59.5,
      1050: 57.5, 620: 59.5, 200: 61.5, 12: 64.5,
    },
    hasSales: true,
  },
};

export const LAMP: DemoProduct = {
  productId: 'B0DEMO0006',
  marketplace: 'US',
  title: 'Orrin Arc LED Desk Lamp, Dimmable, Mustard',
  description: 'Newly seen: 10 page reviews and no history',
  illustration: 'lamp',
  offer: { price: 34.99, listPrice: 44.99 },
  ratings: { average: 4.5, count: 1342, percentages: [71, 17, 6, 3, 3] },
  reviewGroups: LAMP_REVIEWS,
};

export const PLANTER: DemoProduct = {
  productId: 'B0DEMO0007',
  marketplace: 'US',
  title: 'Fernhollow Self-Watering Ceramic Planter, 6"',
  description: 'Limited reviews, 12 days of prices',
  illustration: 'planter',
  offer: { price: 24 },
  ratings: { average: 4.8, count: 6, percentages: [83, 17, 0, 0, 0] },
  reviewGroups: PLANTER_REVIEWS,
  priceHistory: { steps: { 11: 26, 4: 24 } },
};

export const SPEAKER: DemoProduct = {
  productId: 'B0DEMO0008',
  marketplace: 'US',
  title: 'Pebblewave Go Waterproof Speaker',
  description: 'No reviews or ratings',
  illustration: 'speaker',
  offer: { price: 29.99 },
};

export const KEYBOARD: DemoProduct = {
  productId: 'B0DEMO0009',
  marketplace: 'US',
  title: 'Quillon K40 Compact Mechanical Keyboard',
  description: 'Reviews need a sign-in; a price that never moved',
  illustration: 'keyboard',
  offer: { price: 79 },
  ratings: { average: 4.4, count: 3187, percentages: [68, 17, 7, 3, 5] },
  priceHistory: { steps: { 150: 79 } },
  reviewsRequireSignIn: true,
  customersSay: {
    summary:
      'Customers like the typing feel, the solid case and the space that it frees on a desk. Opinions differ on noise and battery life, and many say that Bluetooth is slow to reconnect.',
    aspects: [
      { name: 'Typing feel', positiveCount: 412, negativeCount: 23 },
      { name: 'Build quality', positiveCount: 268, negativeCount: 31 },
      { name: 'Size', positiveCount: 174, negativeCount: 29 },
      { name: 'Noise', positiveCount: 96, negativeCount: 81 },
      { name: 'Battery life', positiveCount: 70, negativeCount: 58 },
      { name: 'Connectivity', positiveCount: 37, negativeCount: 122 },
    ],
  },
};

export const DUTCH_OVEN: DemoProduct = {
  productId: 'B0DEMO0010',
  marketplace: 'US',
  title: 'Marrow & Finch Enameled Dutch Oven, 5.5 qt',
  description: 'Unavailable, with counterfeit reports and a low rating',
  illustration: 'dutch-oven',
  ratings: { average: 4.2, count: 655, percentages: [66, 12, 6, 5, 11] },
  reviewGroups: DUTCH_OVEN_REVIEWS,
  priceHistory: { steps: { 480: 89.9, 210: 94.9, 24: null }, hasSales: true },
};

export const CAMERA: DemoProduct = {
  productId: 'B0DEMO0011',
  marketplace: 'US',
  title: 'Lumen Field X2 Compact Camera, Silver',
  description: 'Only a used offer',
  illustration: 'camera',
  offer: { price: 412.5, isUsed: true },
  ratings: { average: 4.6, count: 389, percentages: [75, 16, 5, 2, 2] },
  reviewGroups: CAMERA_REVIEWS,
};

export const RICE_COOKER: DemoProduct = {
  productId: 'B0DEMO0012',
  marketplace: 'JP',
  title: 'こめまる IH炊飯器 3合炊き 一人暮らし用 早炊き・玄米モード 24時間保温 アイボリー',
  description: 'amazon.co.jp, in Japanese and yen',
  illustration: 'rice-cooker',
  offer: { price: 12800, listPrice: 14800 },
  ratings: { average: 4.3, count: 1126, percentages: [56, 28, 10, 3, 3] },
  reviewGroups: RICE_COOKER_REVIEWS,
  priceHistory: {
    steps: { 300: 14800, 182: 11800, 176: 14800, 90: 13800, 46: 10980, 38: 14800, 9: 12800 },
  },
};

export const LAPTOP: DemoProduct = {
  productId: 'B0DEMO0013',
  marketplace: 'IN',
  title:
    'Zentara AeroBook Pro 16 Creator Laptop, 16-Core Processor, 32 GB RAM, 1 TB SSD, 8 GB Graphics, 40.6 cm (16 inch) 3.2K OLED 120 Hz Display, Backlit Keyboard, Fingerprint Reader, Moonstone Grey, 1.68 kg',
  description: 'amazon.in, a six-digit price and a 200-character title',
  illustration: 'laptop',
  offer: { price: 129999, listPrice: 184990 },
  ratings: { average: 4.2, count: 274, percentages: [58, 22, 9, 3, 8] },
  reviewGroups: LAPTOP_REVIEWS,
  priceHistory: {
    steps: { 220: 149999, 150: 144990, 84: 119999, 70: 139999, 28: 134990, 6: 129999 },
  },
};

export const UMBRELLA: DemoProduct = {
  productId: 'B0DEMO0014',
  marketplace: 'UK',
  title: 'Drizzlewick Windproof Folding Umbrella',
  description: 'Priced in another currency, without an image',
  offer: { price: 21.4, currency: 'EUR' },
};

export const DEMO_PRODUCTS = [
  HEADPHONES,
  KETTLE,
  POWER_BANK,
  VACUUM,
  DAYPACK,
  LAMP,
  PLANTER,
  SPEAKER,
  KEYBOARD,
  DUTCH_OVEN,
  CAMERA,
  RICE_COOKER,
  LAPTOP,
  UMBRELLA,
];

/** Unlisted products at 20.00 USD, enough to exceed the cap of 50 alerts: B0BULK0001 and up. */
export const BULK_PRODUCTS = Array.from({ length: 99 }, (_, index): DemoProduct => ({
  productId: `B0BULK${String(index + 1).padStart(4, '0')}`,
  marketplace: 'US',
  title: `Stowell Felt Storage Bin, No. ${index + 1}`,
  description: 'One of many products for a full watchlist',
  illustration: 'storage-bin',
  offer: { price: 20 },
}));
