import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { TAB_ROLE, Touchable } from '../components/Touchable';
import { createStylesHook } from '../theme/ThemeContext';
import { fonts, radii, spacing } from '../theme/tokens';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Check: 'shield-search',
  Watchlist: 'bell-outline',
  History: 'history',
  Settings: 'cog-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        const selectTab = (): void => {
          // The event scrolls the tab's list to the top when the tab is already selected.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.iconPill, isSelected && styles.selectedPill]}>
              <Icon name={TAB_ICONS[route.name as keyof TabParams]} size={24} color={color} />
            </View>
            <Text variant="footnote" color={color} style={isSelected && styles.selectedLabel}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  iconPill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primarySoft },
  selectedLabel: { fontFamily: fonts.strong },
}));
