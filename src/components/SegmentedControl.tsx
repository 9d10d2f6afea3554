import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';
import { Text } from './Text';
import { TAB_ROLE, Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; description: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role={TAB_ROLE}
          aria-label={option.description}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text variant="bodyStrong" color={option.value === value ? 'primary' : 'textMuted'}>
            {option.value}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 3,
    borderColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.surface },
}));
