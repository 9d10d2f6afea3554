import { DAY_MS, getAgeMs } from '../../lib/dates';
import { normalizeForSearch } from '../../lib/text';
import type { HistoryEntry } from '../../store/history';

export interface HistorySection {
  key: string;
  data: HistoryEntry[];
}

export type SearchIndex = { entry: HistoryEntry; searchText: string }[];

/** Normalizes each title once, so that a keystroke only compares strings. */
export function buildSearchIndex(entries: HistoryEntry[]): SearchIndex {
  return entries.map((entry) => ({ entry, searchText: normalizeForSearch(entry.title) }));
}

/** Groups the entries whose title contains every word of `query`, in any order. */
export function buildSections(searchIndex: SearchIndex, query: string): HistorySection[] {
  const words = normalizeForSearch(query).split(/\s+/);
  const matches = searchIndex
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ entry }) => entry);
  const recentCount = matches.filter((entry) => getAgeMs(entry.viewedAt) < 7 * DAY_MS).length;
  return [
    { key: 'Past week', data: matches.slice(0, recentCount) },
    { key: 'Earlier', data: matches.slice(recentCount) },
  ].filter((section) => section.data.length > 0);
}
