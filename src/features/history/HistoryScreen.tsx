import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Button, TextButton } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Centered, ListGap, Screen, ScrollContent, useScrollProps } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { serializeProductKey } from '../../lib/productKey';
import { formatCount } from '../../lib/text';
import { openTab } from '../../navigation/routes';
import { replaceHistory, useHistoryStore, type HistoryEntry } from '../../store/history';
import { dismissToast } from '../../store/toast';
import { spacing } from '../../theme/tokens';
import { buildSearchIndex, buildSections, type HistorySection } from './buildSections';
import { HistoryRow } from './HistoryRow';

function HistoryList({ entries }: { entries: HistoryEntry[] }): ReactElement {
  const scrollProps = useScrollProps();
  const listRef = useRef<SectionList<HistoryEntry, HistorySection>>(null);
  useScrollToTop(listRef);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchIndex = useMemo(() => buildSearchIndex(entries), [entries]);
  const sections = useMemo(
    () => buildSections(searchIndex, deferredQuery),
    [searchIndex, deferredQuery],
  );

  return (
    <>
      <View style={styles.search}>
        <TextField
          label="Search history"
          placeholder="Search by title"
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
          leading={<Icon name="magnify" />}
          onClear={() => setQuery('')}
        />
      </View>
      <SectionList
        {...scrollProps}
        ref={listRef}
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        windowSize={7}
        sections={sections}
        keyExtractor={serializeProductKey}
        renderSectionHeader={({ section }) => <Section title={section.key} />}
        renderSectionFooter={() => <ListGap />}
        renderItem={({ item, index, section }) => (
          <HistoryRow
            entry={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            tone="neutral"
            icon="magnify"
            title="No products match."
            message="Try another word from the product’s title."
          />
        }
      />
    </>
  );
}

export function HistoryScreen(): ReactElement {
  const entries = useHistoryStore((state) => state.entries);
  // The count is captured on opening, so that the text stays the same while the sheet closes.
  const [confirmation, setConfirmation] = useState({ isOpen: false, entryCount: 0 });
  const openConfirmation = (): void =>
    setConfirmation({ isOpen: true, entryCount: entries.length });
  const closeConfirmation = (): void => setConfirmation((state) => ({ ...state, isOpen: false }));
  const clearHistory = (): void => {
    dismissToast();
    replaceHistory([]);
    closeConfirmation();
  };

  return (
    <Screen
      header={
        <TabHeader title="History">
          {entries.length > 0 && (
            <TextButton label="Clear all" color="danger" onPress={openConfirmation} />
          )}
        </TabHeader>
      }
    >
      {entries.length > 0 ? (
        <HistoryList entries={entries} />
      ) : (
        <ScrollContent>
          <Centered>
            <EmptyState
              icon="history"
              title="No history yet."
              message="Every product you check is kept here, ready to read even offline."
            >
              <Button label="Check a product" onPress={() => openTab('Check')} />
            </EmptyState>
          </Centered>
        </ScrollContent>
      )}
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        title="Clear all history?"
        message={`This removes ${formatCount(confirmation.entryCount, 'product')} from this phone and can’t be undone. Your watchlist stays.`}
        confirmLabel="Clear history"
        onConfirm={clearHistory}
        onClose={closeConfirmation}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
