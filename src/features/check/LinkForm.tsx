import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { parseLink } from '../../lib/link';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../../store/connection';
import { setLinkDraft, usePendingLinksStore } from '../../store/pendingLinks';
import { startCheck } from './startCheck';

const PROBLEM_MESSAGES = {
  emptyField: 'Paste an Amazon link first.',
  emptyClipboard: 'Your clipboard is empty. Copy a product link first.',
  unsupportedLink: 'Unsupported link.',
};

export function LinkForm(): ReactElement {
  const { readClipboard } = usePlatform();
  const isOnline = useIsOnline();
  const text = usePendingLinksStore((state) => state.draft);
  // A problem belongs to one text, so it disappears when the user or a share replaces that text.
  const [problem, setProblem] = useState<{ text: string; kind: keyof typeof PROBLEM_MESSAGES }>();
  const problemKind = problem?.text === text ? problem.kind : null;

  const submitText = (submittedText: string): void => {
    if (submittedText.trim() === '') {
      setProblem({ text: submittedText, kind: 'emptyField' });
    } else if (parseLink(submittedText).kind === 'unsupported') {
      setProblem({ text: submittedText, kind: 'unsupportedLink' });
    } else if (isOnline) {
      setProblem(undefined);
      Keyboard.dismiss();
      startCheck(submittedText);
      setLinkDraft('');
    }
  };

  const pasteFromClipboard = async (): Promise<void> => {
    const clipboardText = (await readClipboard()).trim();
    if (clipboardText === '') {
      setProblem({ text, kind: 'emptyClipboard' });
    } else {
      setLinkDraft(clipboardText);
      submitText(clipboardText);
    }
  };

  return (
    <View style={layout.stack}>
      <TextField
        label="Product link"
        placeholder="Paste an Amazon link"
        inputMode="url"
        enterKeyHint="go"
        value={text}
        onChangeText={setLinkDraft}
        onSubmitEditing={() => submitText(text)}
        error={problemKind && PROBLEM_MESSAGES[problemKind]}
        leading={<Icon name="link-variant" />}
        onClear={() => setLinkDraft('')}
      />
      {problemKind === 'unsupportedLink' && (
        <Notice
          tone="neutral"
          icon="information-outline"
          message="Use the link of one product on Amazon, such as amazon.com/dp/… or a.co/d/…"
        />
      )}
      <View style={layout.wrappingRow}>
        <Button
          variant="outline"
          icon="clipboard-outline"
          label="Paste from clipboard"
          onPress={pasteFromClipboard}
          style={styles.pasteButton}
        />
        <Button
          label="Check"
          disabled={!isOnline}
          onPress={() => submitText(text)}
          style={styles.checkButton}
        />
      </View>
      {isOnline ? (
        <Notice
          tone="primary"
          icon="export-variant"
          message="Faster: in the Amazon app, tap Share, then Fairstar."
        />
      ) : (
        <Notice
          tone="neutral"
          icon="timer-sand"
          message="New checks need a connection. Your link will wait here until you’re back online."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pasteButton: { flexGrow: 1, flexShrink: 1 },
  checkButton: { flexGrow: 4 },
});
