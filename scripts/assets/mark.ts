import sharp from 'sharp';
import { readText } from '../project';

/** The width and height of the mark's viewBox. */
const MARK_UNITS = 64;

type ElementId = 'background' | 'star' | 'check';

interface Layout {
  /** The image's width and height in pixels. */
  size: number;
  /** The width of the centered mark divided by `size`. */
  scale: number;
}

const markSvg = readText('assets/brand/mark.svg');

function renderElements(elementIds: ElementId[], { size, scale }: Layout): Promise<Buffer> {
  const extent = MARK_UNITS / scale;
  const origin = (MARK_UNITS - extent) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="${origin} ${origin} ${extent} ${extent}">
    <defs>${markSvg}</defs>${elementIds.map((id) => `<use href="#${id}"/>`).join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export function renderMark(layout: Layout): Promise<Buffer> {
  return renderElements(['background', 'star', 'check'], layout);
}

/** The star on a transparent background, with the check as a transparent cutout. */
export async function renderStar(layout: Layout): Promise<Buffer> {
  return sharp(await renderElements(['star'], layout))
    .composite([{ input: await renderElements(['check'], layout), blend: 'dest-out' }])
    .toBuffer();
}

/** `renderStar` in white, for icons that the system tints. */
export async function renderSilhouette(layout: Layout): Promise<Buffer> {
  return sharp(await renderStar(layout))
    .linear(0, 255)
    .toBuffer();
}

/** Fills the background with `color` and removes the alpha channel. */
export function flattenImage(image: Buffer, color: string): Promise<Buffer> {
  return sharp(image).flatten({ background: color }).toBuffer();
}
