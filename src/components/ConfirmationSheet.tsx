import type { ReactElement } from 'react';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isBusy?: boolean;
  disabled?: boolean;
  error?: string | null;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose}>
      <Text role="heading" variant="title">
        {props.title}
      </Text>
      <Text color="textMuted">{props.message}</Text>
      {!!props.error && (
        <Notice tone="warning" icon="alert" isStrong isAnnounced message={props.error} />
      )}
      <Button
        variant="danger"
        label={props.confirmLabel}
        isBusy={props.isBusy}
        disabled={props.disabled}
        onPress={props.onConfirm}
      />
      <Button variant="outline" label="Cancel" onPress={props.onClose} />
    </Sheet>
  );
}
