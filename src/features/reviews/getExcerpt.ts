import type { Review } from '../../api/types';

const CONTEXT_LENGTH = 50;

type Range = Review['matchedRange'];

/** Drops the start of `text` if needed, so that a collapsed review shows the matched `range`. */
export function getExcerpt(text: string, range: Range): { text: string; range: Range } {
  const cutIndex = range ? text.lastIndexOf(' ', range.start - CONTEXT_LENGTH) : -1;
  if (!range || cutIndex <= 0) {
    return { text, range };
  }
  // The ellipsis takes the position of the space.
  return {
    text: `…${text.slice(cutIndex + 1)}`,
    range: { start: range.start - cutIndex, end: range.end - cutIndex },
  };
}
