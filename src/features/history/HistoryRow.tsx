import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Divider } from '../../components/Card';
import { SwipeRow } from '../../components/SwipeRow';
import { openReport } from '../../navigation/routes';
import { removeHistoryEntry, saveHistoryEntry, type HistoryEntry } from '../../store/history';
import { showToast } from '../../store/toast';
import { createStylesHook } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { describeEntry, HistoryEntryContent } from './HistoryEntryContent';

interface HistoryRowProps {
  entry: HistoryEntry;
  isFirst: boolean;
  isLast: boolean;
}

function deleteEntry(entry: HistoryEntry): void {
  // The keyboard of the search field would cover the Undo button.
  Keyboard.dismiss();
  removeHistoryEntry(entry);
  showToast({ message: 'Removed from history', onUndo: () => saveHistoryEntry(entry) });
}

/** One row of a virtualized section. The first and last rows draw the corners of its card. */
export const HistoryRow = memo(function HistoryRow(props: HistoryRowProps): ReactElement {
  const { entry, isFirst, isLast } = props;
  const styles = useStyles();
  return (
    <SwipeRow
      label={describeEntry(entry)}
      onPress={() => openReport(entry)}
      onDelete={() => deleteEntry(entry)}
      surfaceStyle={[styles.surface, isFirst && styles.first, isLast && styles.last]}
    >
      <View style={styles.content}>
        {!isFirst && <Divider />}
        <HistoryEntryContent entry={entry} />
      </View>
    </SwipeRow>
  );
});

const useStyles = createStylesHook((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  content: { paddingHorizontal: spacing.lg },
}));
