import { useEffect } from 'react';

import { useTrackEvent } from '../../api/events';
import { parseLink } from '../../lib/link';
import { openAboveTabs, openTab } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { getIsOnline } from '../../store/connection';
import { setLinkDraft } from '../../store/linkDraft';
import { startCheck } from '../check/startCheck';

function handleSharedText(text: string): void {
  if (parseLink(text).kind === 'unsupported') {
    openAboveTabs('UnsupportedShare', undefined);
  } else if (getIsOnline()) {
    startCheck(text);
  } else {
    setLinkDraft(text);
    openTab('Check');
  }
}

/** The one intake for text from the Android share intent and the iOS share extension. */
export function useShareIntake(): void {
  const { shareSource } = usePlatform();
  const trackEvent = useTrackEvent();
  useEffect(
    () =>
      shareSource.onShare((text) => {
        trackEvent('shareReceived');
        handleSharedText(text);
      }),
    [shareSource, trackEvent],
  );
}
