import { readdirSync } from 'node:fs';
import path from 'node:path';

import { Hono } from 'hono';
import sharp from 'sharp';

const ILLUSTRATION_DIRECTORY = path.join(__dirname, 'illustrations');
const IMAGE_WIDTH = 480;

/** Serves each illustration as `/{name}.png`, since phones and the image cache take no SVG. */
export function createImageRoutes(): Hono {
  const routes = new Hono();
  for (const fileName of readdirSync(ILLUSTRATION_DIRECTORY)) {
    routes.get(`/${path.parse(fileName).name}.png`, async (context) => {
      const image = await sharp(path.join(ILLUSTRATION_DIRECTORY, fileName))
        .resize({ width: IMAGE_WIDTH })
        .flatten({ background: 'white' })
        .png()
        .toBuffer();
      return context.body(new Uint8Array(image), 200, { 'Content-Type': 'image/png' });
    });
  }
  return routes;
}
