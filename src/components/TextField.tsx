import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStylesHook, useColors } from '../theme/ThemeContext';
import { fonts, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../theme/tokens';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Adds a button that empties the field. */
  onClear?: () => void;
  error?: string | null;
  isLarge?: boolean;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, leading, trailing, onClear, error, isLarge, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.container}>
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          // A large field is already at display size, and a long price would not fit beyond it.
          maxFontSizeMultiplier={isLarge ? 1 : MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isLarge && styles.largeInput]}
          {...inputProps}
        />
        {onClear && !!inputProps.value && (
          <IconButton label="Clear text" icon="close" color="textMuted" onPress={onClear} />
        )}
        {trailing}
      </View>
      {!!error && (
        <View style={layout.compactRow}>
          <Icon name="alert-circle" size={16} color="danger" />
          <Text role="alert" variant="captionStrong" color="danger" style={layout.fill}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg - 2,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.label.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  largeInput: { minHeight: 60, fontFamily: fonts.display, fontSize: typography.display.fontSize },
}));
