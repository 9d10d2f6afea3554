// Replaces the server's responses for states that the demo catalog cannot produce on demand.
import { HOUR_MS } from '../../src/lib/dates';
import type { Phone } from '../support/Phone';

export const ANALYSIS_PATH = /\/api\/(analyses\/|products\/\w+\/analysis)/;
export const CHECK_PATH = /\/api\/analyses$/;
export const REVIEWS_PATH = /\/api\/products\/\w+\/reviews/;
export const PRICES_PATH = /\/api\/products\/\w+\/prices/;
export const ALERTS_PATH = /\/api\/alerts$/;
export const ALERT_PATH = /\/api\/alerts\/\w+/;
export const RESTORATION_PATH = /\/api\/alerts\/\w+\/restoration/;

export function holdResponse(phone: Phone, path: RegExp) {
  return phone.page.route(path, () => undefined);
}

export function failResponse(phone: Phone, path: RegExp, status = 500, code = 'internal') {
  return phone.page.route(path, (route) =>
    route.fulfill({
      status,
      contentType: 'application/problem+json',
      headers: { 'Retry-After': '420' },
      json: { status, code },
    }),
  );
}

export function editResponse(phone: Phone, path: RegExp, editBody: (body) => unknown) {
  return phone.page.route(path, async (route) => {
    // The request is cancelled if the capture ends first.
    const body = await route.fetch().then(
      (response) => response.json(),
      () => null,
    );
    await (body ? route.fulfill({ json: editBody(body) }) : route.abort());
  });
}

export function getTimeHoursAgo(hourCount: number) {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}
