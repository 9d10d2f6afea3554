import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useCardStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useCardStyles().divider} />;
}

/** A card whose children are rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useCardStyles();
  return (
    <View style={[styles.surface, styles.group]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export const useCardStyles = createStylesHook((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  group: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
}));
