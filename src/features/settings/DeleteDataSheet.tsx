import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useApi } from '../../api/ApiContext';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../../store/connection';
import { restartApp } from '../../store/launch';
import { DEFAULT_SETTINGS, settingsRecord, useSettingsStore } from '../../store/settings';
import { showToast } from '../../store/toast';

interface DeleteDataSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteDataSheet({ isOpen, onClose }: DeleteDataSheetProps): ReactElement {
  const api = useApi();
  const { storage } = usePlatform();
  const isOnline = useIsOnline();
  const deletion = useMutation({
    mutationFn: async () => {
      const { analyticsOptOut } = useSettingsStore.getState();
      await api.deleteDevice();
      await storage.clear();
      // Deleting data must not turn analytics back on.
      if (analyticsOptOut) {
        await settingsRecord.write(storage, { ...DEFAULT_SETTINGS, analyticsOptOut });
      }
    },
    onSuccess: () => {
      restartApp();
      showToast({ message: 'Your data is deleted.' });
    },
  });
  const failureMessage = deletion.isError ? 'Couldn’t delete your data. Please try again.' : null;

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title="Delete your data?"
      message="This removes your alerts, usage data and this device’s ID from our server, and your history from this phone. It can’t be undone."
      confirmLabel="Delete everything"
      isBusy={deletion.isPending}
      disabled={!isOnline}
      error={isOnline ? failureMessage : 'You’re offline. Deleting your data needs a connection.'}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
