import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';

import { createStylesHook, useColors } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';

interface SheetProps {
  isOpen: boolean;
  /** Called once the sheet has closed, whether the user or `isOpen` closed it. */
  onClose: () => void;
  /** Mounted only while the sheet is visible, so a form starts fresh each time. */
  children: ReactNode;
}

export function Sheet({ isOpen, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<ActionSheetRef>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // Large text or the keyboard can leave too little height. Dragging then scrolls the content
  // instead of closing the sheet, because the two gestures would compete.
  const isScrollable = contentHeight > viewportHeight + 1;
  // A share or a notification can open another screen, which the sheet must not cover.
  const isVisible = useIsFocused() && isOpen;
  useEffect(() => {
    if (isVisible) {
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isVisible]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled={!isScrollable}
      headerAlwaysVisible
      disableElevation
      animated={!isMotionReduced}
      onClose={onClose}
      overlayColor={colors.overlay}
      defaultOverlayOpacity={0.5}
      backdropProps={{ role: 'button', 'aria-label': 'Close' }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
    >
      <ScrollView
        testID="sheetContent"
        scrollEnabled={isScrollable}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        keyboardShouldPersistTaps="handled"
        onAccessibilityEscape={onClose}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  indicator: { width: 40, height: 5, marginTop: spacing.sm, backgroundColor: colors.graphicMuted },
  content: { gap: spacing.md, padding: spacing.lg + spacing.xs, paddingTop: spacing.sm },
}));
