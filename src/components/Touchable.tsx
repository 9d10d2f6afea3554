import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '../theme/tokens';

/** VoiceOver has no tab trait, so on iOS a tab is a button with a selected state. */
export const TAB_ROLE = Platform.select<Role>({ ios: 'button', default: 'tab' });

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
}

/** A pressable with the minimum touch target and the pressed and disabled appearance. */
export function Touchable({ role, style, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        touchStyles.target,
        style,
        pressed && touchStyles.pressed,
        disabled && touchStyles.disabled,
      ]}
      {...props}
    />
  );
}

export const touchStyles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
