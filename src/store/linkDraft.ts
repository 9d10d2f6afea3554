import { create } from 'zustand';

/** The text of the Check field. A share that arrives while offline waits here. */
export const useLinkDraftStore = create<{ text: string }>(() => ({ text: '' }));

export function setLinkDraft(text: string): void {
  useLinkDraftStore.setState({ text });
}
