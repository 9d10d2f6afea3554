const integerFormatter = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormatter.format(value);
}

/** Formats `count` with a regular English noun, as in "1 review" or "4,210 ratings". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats a share as a percentage. Only an exact 0 or an exact whole reads as 0% or 100%. */
export function formatPercent(part: number, total: number): string {
  const percent = Math.round((part / total) * 100);
  if (percent === 0 && part > 0) {
    return '<1%';
  }
  return percent === 100 && part < total ? '>99%' : `${percent}%`;
}

/** Removes differences of case, accents and character width. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
