import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { dismissToast, useToastStore } from '../store/toast';
import { createStylesHook } from '../theme/ThemeContext';
import { durations, radii, sizes, spacing } from '../theme/tokens';
import { TextButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';

export function ToastView({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  if (!toast) {
    return null;
  }
  const undoAction = (): void => {
    dismissToast();
    toast.onUndo?.();
  };
  return (
    <Animated.View
      entering={FadeInDown.duration(durations.medium)}
      style={[styles.toast, { bottom: bottomInset + spacing.md }]}
    >
      <Text color="background" style={styles.message}>
        {toast.message}
      </Text>
      {toast.onUndo && <TextButton label="Undo" color="background" onPress={undoAction} />}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    ...layout.row,
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
