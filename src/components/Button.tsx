import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  accent: { fill: 'accent', border: 'accent', text: 'onAccent' },
  outline: { fill: null, border: 'primary', text: 'primary' },
  danger: { fill: 'danger', border: 'danger', text: 'surface' },
} satisfies Record<string, { fill: ColorToken | null; border: ColorToken; text: ColorToken }>;

interface ActionProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface ButtonProps extends ActionProps {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, disabled, variant = 'accent', icon, isBusy, style } = props;
  const colors = useColors();
  const { fill, border, text } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        { borderColor: colors[border] },
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {!isBusy && icon && <Icon name={icon} color={text} />}
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  color = 'text',
  ...props
}: ActionProps & { icon: IconName; color?: ColorToken }): ReactElement {
  return (
    <Touchable role="button" aria-label={label} style={styles.centered} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

export function TextButton({
  label,
  color = 'primary',
  ...props
}: ActionProps & { color?: ColorToken }): ReactElement {
  return (
    <Touchable role="button" style={styles.centered} {...props}>
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The full-width link at the end of a card. */
export function LinkRow({
  label,
  icon = 'chevron-right',
  ...props
}: ActionProps & { icon?: IconName; 'aria-expanded'?: boolean }): ReactElement {
  return (
    <Touchable role="button" style={styles.linkRow} {...props}>
      <Text variant="bodyStrong" color="primary" style={styles.linkLabel}>
        {label}
      </Text>
      <Icon name={icon} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  linkRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  linkLabel: { flex: 1 },
});
