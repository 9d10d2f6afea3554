import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/Button';
import { IconCircle } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { dismissBanner, useBannerStore } from '../../store/banners';
import { createStylesHook } from '../../theme/ThemeContext';
import { durations, radii, spacing } from '../../theme/tokens';
import { useOpenNotification } from './useOpenNotification';

/**
 * Shows the oldest notification that arrived in the foreground. A banner stays until it is opened
 * or dismissed, because it is the only time that the notification is shown.
 */
export function PriceDropBanner(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openNotification = useOpenNotification();
  const notification = useBannerStore((state) => state.banners[0]);
  useAnnouncement(notification && `${notification.title}. ${notification.body}`);

  if (!notification) {
    return null;
  }
  const openBanner = (): void => {
    dismissBanner();
    openNotification(notification);
  };
  return (
    <Animated.View
      key={notification.id}
      entering={FadeInUp.duration(durations.medium)}
      style={[styles.banner, { top: insets.top + spacing.xs }]}
    >
      <Touchable role="button" onPress={openBanner} style={styles.content}>
        <IconCircle name="bell-ring" tone="primary" />
        <View style={layout.fill}>
          <Text variant="label">{notification.title}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {notification.body}
          </Text>
        </View>
      </Touchable>
      <IconButton label="Dismiss" icon="close" color="textMuted" onPress={dismissBanner} />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    ...layout.compactRow,
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.overlay}33`,
  },
  content: { ...layout.row, flex: 1, padding: spacing.md, paddingRight: 0 },
}));
