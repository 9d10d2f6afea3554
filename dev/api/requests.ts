import type { Context } from 'hono';
import { z } from 'zod';

import type { Problem } from '../../src/api/types';
import { type FakeState, findLatestReadyCheck, findProduct, type ProductRecord } from './state';

const PROBLEM_STATUSES = {
  invalidRequest: 400,
  targetNotBelowPrice: 400,
  priceUnavailable: 400,
  unknownDevice: 401,
  productUnavailable: 404,
  analysisNotFound: 404,
  notFound: 404,
  alertLimitReached: 409,
  unsupportedLink: 422,
  refreshCooldownActive: 429,
  rateLimited: 429,
  internal: 500,
  storefrontUnavailable: 503,
  databaseUnavailable: 503,
} satisfies Partial<Record<Problem['code'], number>>;

type ProblemCode = keyof typeof PROBLEM_STATUSES;

export function createProblemResponse(code: ProblemCode, retryAfterSeconds?: number): Response {
  const status = PROBLEM_STATUSES[code];
  const problem: Problem = { type: 'about:blank', title: code, status, code, detail: code };
  const headers = new Headers({ 'Content-Type': 'application/problem+json' });
  if (retryAfterSeconds !== undefined) {
    headers.set('Retry-After', String(retryAfterSeconds));
  }
  return new Response(JSON.stringify(problem), { status, headers });
}

export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(code);
  }
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ProblemError('invalidRequest');
  }
  return result.data;
}

export async function parseBody<Output>(
  context: Context,
  schema: z.ZodType<Output>,
): Promise<Output> {
  return parseInput(schema, await context.req.json().catch(() => undefined));
}

export function getDeviceId(context: Context): string {
  return context.req.header('X-Device-Id') ?? '';
}

/** Returns the product that the request's `productId` and `marketplace` name, if it was checked. */
export function findCheckedProduct(state: FakeState, context: Context): ProductRecord | undefined {
  const productId = parseInput(z.string().regex(/^[A-Z0-9]{10}$/i), context.req.param('productId'));
  const marketplace = parseInput(
    z
      .string()
      .regex(/^[A-Z]{2}$/)
      .default('US'),
    context.req.query('marketplace'),
  );
  const record = findProduct(state, productId.toUpperCase(), marketplace);
  return findLatestReadyCheck(state, record) && record;
}

export function requireCheckedProduct(state: FakeState, context: Context): ProductRecord {
  const record = findCheckedProduct(state, context);
  if (!record) {
    throw new ProblemError('productUnavailable');
  }
  return record;
}
