import type { ReactElement } from 'react';

import { useIsOnline } from '../store/connection';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadFailureProps {
  /** What could not be loaded, as it reads in a sentence: "the reviews". */
  subject: string;
  onRetry: () => void;
}

/** Replaces content that is neither saved nor loadable, whether offline or after an error. */
export function LoadFailure({ subject, onRetry }: LoadFailureProps): ReactElement {
  if (!useIsOnline()) {
    return (
      <EmptyState
        tone="neutral"
        icon="cloud-off-outline"
        title="Not saved on this phone"
        message={`We’ll load ${subject} as soon as you’re back online.`}
      />
    );
  }
  return (
    <EmptyState
      tone="warning"
      icon="alert-circle-outline"
      title={`Couldn’t load ${subject}`}
      message="Something went wrong on our side. Please try again."
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
