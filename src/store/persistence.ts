import { serializeProductKey } from '../lib/productKey';
import type { KeyValueStorage, Unsubscribe } from '../platform/types';
import { alertChangesRecord, useAlertChangeStore } from './alertChanges';
import { bannersRecord, useBannerStore } from './banners';
import { historyCollection, replaceHistory, useHistoryStore, type HistoryEntry } from './history';
import { NO_PENDING_LINKS, pendingLinksRecord, usePendingLinksStore } from './pendingLinks';
import { DEFAULT_SETTINGS, settingsRecord, useSettingsStore } from './settings';
import { showToast } from './toast';

export async function loadStores(storage: KeyValueStorage): Promise<void> {
  const [settings, entries, alertChanges, pendingLinks, banners] = await Promise.all([
    settingsRecord.read(storage),
    historyCollection.readAll(storage),
    alertChangesRecord.read(storage),
    pendingLinksRecord.read(storage),
    bannersRecord.read(storage),
  ]);
  useSettingsStore.setState(settings ?? DEFAULT_SETTINGS);
  replaceHistory(entries);
  useAlertChangeStore.setState({ changes: alertChanges ?? [] });
  usePendingLinksStore.setState(pendingLinks ?? NO_PENDING_LINKS);
  useBannerStore.setState({ banners: banners ?? [] });
}

export function reportWriteFailure(): void {
  showToast({ message: 'Couldn’t save to this phone. Its storage may be full.' });
}

async function writeHistoryChanges(
  storage: KeyValueStorage,
  entries: HistoryEntry[],
  previousEntries: HistoryEntry[],
): Promise<void> {
  const ids = new Set(entries.map(serializeProductKey));
  const removedIds = previousEntries.map(serializeProductKey).filter((id) => !ids.has(id));
  const writtenEntries = new Set(previousEntries);
  const writes = entries
    .filter((entry) => !writtenEntries.has(entry))
    .map((entry) => historyCollection.getRecord(serializeProductKey(entry)).write(storage, entry));
  await Promise.all([...writes, historyCollection.remove(storage, removedIds)]);
}

/** Writes every later change of the persistent stores to `storage`. */
export function persistStores(storage: KeyValueStorage): Unsubscribe {
  const subscriptions = [
    useSettingsStore.subscribe((settings) => {
      settingsRecord.write(storage, settings).catch(reportWriteFailure);
    }),
    useHistoryStore.subscribe((state, previousState) => {
      writeHistoryChanges(storage, state.entries, previousState.entries).catch(reportWriteFailure);
    }),
    useAlertChangeStore.subscribe(({ changes }) => {
      alertChangesRecord.write(storage, changes).catch(reportWriteFailure);
    }),
    usePendingLinksStore.subscribe((pendingLinks) => {
      pendingLinksRecord.write(storage, pendingLinks).catch(reportWriteFailure);
    }),
    useBannerStore.subscribe(({ banners }) => {
      bannersRecord.write(storage, banners).catch(reportWriteFailure);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
