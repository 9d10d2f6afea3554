import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { createStylesHook } from '../theme/ThemeContext';
import { fonts } from '../theme/tokens';

interface HighlightedTextProps {
  text: string;
  range: { start: number; end: number } | null;
}

/** The spans of `text` with `range` marked. It inherits its size from the enclosing `Text`. */
export function HighlightedText({ text, range }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  if (!range) {
    return <>{text}</>;
  }
  return (
    <>
      {text.slice(0, range.start)}
      <NativeText style={styles.highlight}>{text.slice(range.start, range.end)}</NativeText>
      {text.slice(range.end)}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  highlight: { fontFamily: fonts.strong, color: colors.danger, backgroundColor: colors.dangerSoft },
}));
