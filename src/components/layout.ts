import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';

/** Flexbox arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.sm },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stack: { gap: spacing.md },
  compactStack: { gap: spacing.xs },
  centeredText: { textAlign: 'center' },
});
