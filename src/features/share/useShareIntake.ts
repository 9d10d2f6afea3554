import { useEffect } from 'react';

import { useTrackEvent } from '../../api/events';
import { parseLink } from '../../lib/link';
import { openAboveTabs, openTab } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { getIsOnline } from '../../store/connection';
import { addToBacklog, setLinkDraft, usePendingLinksStore } from '../../store/pendingLinks';
import { startCheck } from '../check/startCheck';

function hasSupportedLink(text: string): boolean {
  return parseLink(text).kind !== 'unsupported';
}

/**
 * Navigates for the last item of `texts`. Supported links among the earlier items, and a draft that
 * the last item overwrites while offline, are added to the backlog.
 */
function handleSharedTexts(texts: string[]): void {
  const latestText = texts.at(-1) ?? '';
  const displacedTexts = texts.slice(0, -1);
  if (!hasSupportedLink(latestText)) {
    openAboveTabs('UnsupportedShare', undefined);
  } else if (getIsOnline()) {
    startCheck(latestText);
  } else {
    displacedTexts.push(usePendingLinksStore.getState().draft);
    setLinkDraft(latestText);
    openTab('Check');
  }
  addToBacklog(displacedTexts.filter((text) => text !== latestText && hasSupportedLink(text)));
}

/** The one intake for text from the Android share intent and the iOS share extension. */
export function useShareIntake(): void {
  const { shareSource } = usePlatform();
  const trackEvent = useTrackEvent();
  useEffect(
    () =>
      shareSource.onShare((texts) => {
        trackEvent('shareReceived');
        handleSharedTexts(texts);
      }),
    [shareSource, trackEvent],
  );
}
