import { HOUR_MS } from '../src/lib/dates';
import { serializeProductKey } from '../src/lib/productKey';
import { historyCollection } from '../src/store/history';
import { TestPhone } from './TestPhone';

/** Launches with one stored History entry per title, newest first. */
export async function launchWithHistory(titles) {
  const phone = new TestPhone();
  for (const [index, title] of titles.entries()) {
    const viewedAt = new Date(Date.now() - (index + 1) * HOUR_MS).toISOString();
    const entry = {
      productId: `B0TEST${String(index).padStart(4, '0')}`,
      marketplace: 'US',
      analysisId: `analysis-${index}`,
      analysedAt: viewedAt,
      viewedAt,
      title,
      imageUrl: null,
      score: 72,
      verdict: 'Solid',
      hasWarning: false,
      price: '12.00',
      currency: 'USD',
    };
    await historyCollection.getRecord(serializeProductKey(entry)).write(phone.storage, entry);
  }
  await phone.launch();
  return phone;
}
