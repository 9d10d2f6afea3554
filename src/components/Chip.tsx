import type { ReactElement } from 'react';

import { createStylesHook } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function Chip({ label, isSelected, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
