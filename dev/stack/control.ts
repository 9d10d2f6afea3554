import { Hono } from 'hono';
import { validator } from 'hono/validator';
import { z } from 'zod';

import type { DemoLink } from '../catalog/types';

const PRICE_CHANGE = z.object({
  productId: z.string(),
  price: z
    .union([z.string(), z.number()])
    .transform(String)
    .pipe(z.string().regex(/^\d{1,9}(\.\d{1,2})?$/))
    .transform(Number)
    .pipe(z.number().positive()),
});

interface ControlTarget {
  listLinks(): DemoLink[];
  /** Changes the price and runs the alert job. Returns false for an unknown `productId`. */
  postPrice(productId: string, price: number): boolean | Promise<boolean>;
}

/** Creates the routes behind the preview's panel. */
export function createControlApp(target: ControlTarget): Hono {
  const app = new Hono();
  app.get('/control/products', (context) => context.json(target.listLinks()));
  app.post(
    '/control/prices',
    validator(
      'json',
      (body, context) =>
        PRICE_CHANGE.safeParse(body).data ??
        context.text('Expected JSON with productId and a positive price, such as "39.99".', 400),
    ),
    async (context) => {
      const { productId, price } = context.req.valid('json');
      return (await target.postPrice(productId, price))
        ? context.body(null, 204)
        : context.text(`productId ${productId} is not a demo product.`, 404);
    },
  );
  return app;
}
