import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../store/connection';
import { createStylesHook } from '../theme/ThemeContext';
import { sizes, spacing } from '../theme/tokens';
import { layout } from './layout';
import { Notice } from './Notice';
import { ToastView } from './ToastView';

interface ScreenProps {
  header?: ReactNode;
  /** Feedback that stays visible below the header, however far the content has scrolled. */
  notice?: ReactNode;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen: safe areas, the offline banner and the toast. */
export function Screen({ header, notice, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.column}>
        {!isOnline && (
          <View style={styles.banner}>
            <Notice
              tone="warning"
              icon="cloud-off-outline"
              isStrong
              isAnnounced={isFocused}
              message="Offline – showing saved data."
            />
          </View>
        )}
        {header}
        {!!notice && <View style={styles.notice}>{notice}</View>}
        {children}
        {isFocused && <ToastView bottomInset={footer || hasTabBar ? 0 : insets.bottom} />}
      </View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

/** The props that give a screen's scroll view or list its margins and keyboard behavior. */
export function useScrollProps(): ScrollViewProps {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom: insets.bottom + spacing.xl }],
  };
}

export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const { contentContainerStyle, ...props } = useScrollProps();
  return (
    <ScrollView {...props} contentContainerStyle={[contentContainerStyle, layout.stack]}>
      {children}
    </ScrollView>
  );
}

/** The space between the cards of a virtualized list, whose offsets would not include a `gap`. */
export function ListGap(): ReactElement {
  return <View style={useStyles().listGap} />;
}

/** Places an empty or error state slightly above the middle of the scroll content. */
export function Centered({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={layout.grow}>
      <View style={layout.grow} />
      {children}
      <View style={styles.lowerSpacer} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  listGap: { height: spacing.md },
  lowerSpacer: { flexGrow: 2 },
  footer: {
    ...layout.wrappingRow,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
