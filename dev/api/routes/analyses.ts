import type { Hono } from 'hono';
import { z } from 'zod';

import type { Marketplace } from '../../../src/api/types';
import { parseLink } from '../../../src/lib/link';
import { FAILING_SHORT_LINK_URL, SHORT_LINK } from '../../catalog/links';
import { serializeCheck, startCheck } from '../checks';
import { parseBody, parseInput, ProblemError } from '../requests';
import type { Check, FakeState } from '../state';

const CACHE_SECONDS = 24 * 60 * 60;
const REFRESH_COOLDOWN_SECONDS = 10 * 60;
const ANALYSIS_REQUEST = z.object({ url: z.string(), refresh: z.boolean().default(false) });

function resolveLink(text: string): { productId: string; marketplace: Marketplace } {
  const link = parseLink(text);
  if (link.kind === 'product') {
    return { productId: link.productId, marketplace: link.marketplace as Marketplace };
  }
  if (link.kind === 'unsupported') {
    throw new ProblemError('unsupportedLink');
  }
  if (text.includes(SHORT_LINK.url)) {
    return SHORT_LINK.target;
  }
  const isFailing = text.includes(FAILING_SHORT_LINK_URL);
  throw new ProblemError(isFailing ? 'storefrontUnavailable' : 'unsupportedLink');
}

/** Throws if `check` is ready and too recent for a refresh. */
function canReuseCheck(check: Check, isRefresh: boolean): boolean {
  const { status } = serializeCheck(check);
  if (status !== 'ready') {
    return status === 'pending';
  }
  const ageSeconds = (Date.now() - Date.parse(check.createdAt)) / 1000;
  if (isRefresh && ageSeconds < REFRESH_COOLDOWN_SECONDS) {
    throw new ProblemError(
      'refreshCooldownActive',
      Math.ceil(REFRESH_COOLDOWN_SECONDS - ageSeconds),
    );
  }
  return !isRefresh && ageSeconds < CACHE_SECONDS;
}

export function addAnalysisRoutes(app: Hono, state: FakeState): void {
  app.post('/analyses', async (context) => {
    const { url, refresh } = await parseBody(context, ANALYSIS_REQUEST);
    const key = resolveLink(url);
    const latest = state.checks.findLast(
      (check) =>
        check.requestedProductId === key.productId && check.marketplace === key.marketplace,
    );
    const check =
      latest && canReuseCheck(latest, refresh)
        ? latest
        : startCheck(state, key.productId, key.marketplace);
    const { id, status, productId, marketplace } = serializeCheck(check);
    return context.json({ id, status, productId, marketplace }, status === 'ready' ? 200 : 202);
  });

  app.get('/analyses/:id', (context) => {
    const id = parseInput(z.guid(), context.req.param('id'));
    const check = state.checks.find((candidate) => candidate.id === id);
    if (!check) {
      throw new ProblemError('analysisNotFound');
    }
    const analysis = serializeCheck(check);
    check.remainingStages.shift();
    return context.json(analysis);
  });
}
