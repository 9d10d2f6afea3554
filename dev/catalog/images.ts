import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { renderAsync } from '@resvg/resvg-js';
import { Hono } from 'hono';

const ILLUSTRATION_DIRECTORY = path.join(__dirname, 'illustrations');
const IMAGE_WIDTH = 480;

/** Serves each illustration as `/{name}.png`, since phones and the image cache take no SVG. */
export function createImageRoutes(): Hono {
  const routes = new Hono();
  for (const fileName of readdirSync(ILLUSTRATION_DIRECTORY)) {
    routes.get(`/${path.parse(fileName).name}.png`, async (context) => {
      const image = await renderAsync(await readFile(path.join(ILLUSTRATION_DIRECTORY, fileName)), {
        background: 'white',
        fitTo: { mode: 'width', value: IMAGE_WIDTH },
        font: { loadSystemFonts: false },
      });
      return context.body(new Uint8Array(image.asPng()), 200, { 'Content-Type': 'image/png' });
    });
  }
  return routes;
}
