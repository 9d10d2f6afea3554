import { z } from 'zod';
import { create } from 'zustand';

import { defineRecord } from './records';

const MAX_BACKLOG_LENGTH = 20;

const pendingLinksSchema = z.object({
  /** The text of the Check field. A share that arrives while offline waits here. */
  draft: z.string(),
  /** Shares that a later share displaced. They are checked into History without a screen. */
  backlog: z.array(z.string()),
});

type PendingLinks = z.infer<typeof pendingLinksSchema>;

export const NO_PENDING_LINKS: PendingLinks = { draft: '', backlog: [] };

export const pendingLinksRecord = defineRecord('pendingLinks', pendingLinksSchema);

export const usePendingLinksStore = create<PendingLinks>(() => NO_PENDING_LINKS);

export function setLinkDraft(draft: string): void {
  usePendingLinksStore.setState({ draft });
}

export function addToBacklog(texts: string[]): void {
  usePendingLinksStore.setState(({ backlog }) => ({
    backlog: [...new Set([...backlog, ...texts])].slice(-MAX_BACKLOG_LENGTH),
  }));
}

export function removeFromBacklog(text: string): void {
  usePendingLinksStore.setState(({ backlog }) => ({
    backlog: backlog.filter((other) => other !== text),
  }));
}
