import { useEffect } from 'react';

import { useRunAnalysis } from '../../api/analyses';
import { getErrorCode } from '../../api/errors';
import { useIsOnline } from '../../store/connection';
import { removeFromBacklog, usePendingLinksStore } from '../../store/pendingLinks';
import { showToast } from '../../store/toast';

/** Checks the displaced shares one at a time while the app is online. */
export function useShareBacklog(): void {
  const text = usePendingLinksStore((state) => state.backlog[0]);
  const isOnline = useIsOnline();
  const { mutate } = useRunAnalysis();

  useEffect(() => {
    if (text === undefined || !isOnline) {
      return;
    }
    const finishCheck = (message: string): void => {
      removeFromBacklog(text);
      showToast({ message });
    };
    mutate(
      { url: text },
      {
        onSuccess: () => finishCheck('A product that you shared earlier is now in History.'),
        onError: (error) => {
          if (getErrorCode(error) !== 'offline') {
            finishCheck('Couldn’t check a product that you shared earlier. Please share it again.');
          }
        },
      },
    );
  }, [text, isOnline, mutate]);
}
