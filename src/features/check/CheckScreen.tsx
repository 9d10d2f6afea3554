import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { layout } from '../../components/layout';
import { Mark } from '../../components/Mark';
import { InfoRow } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { serializeProductKey } from '../../lib/productKey';
import { openReport, openTab } from '../../navigation/routes';
import { useHistoryStore } from '../../store/history';
import { spacing } from '../../theme/tokens';
import { describeEntry, HistoryEntryContent } from '../history/HistoryEntryContent';
import { LinkForm } from './LinkForm';

const RECENT_CHECK_COUNT = 5;

function Introduction(): ReactElement {
  return (
    <>
      <Section title="Recent checks">
        <Card>
          <Text color="textMuted">
            No products checked yet. Share a product from the store app or paste a link.
          </Text>
        </Card>
      </Section>
      <Section title="What you’ll learn">
        <RowGroup>
          <InfoRow
            icon="shield-check-outline"
            title="Whether the reviews hold up"
            description="Copied text, AI-like writing and sudden bursts"
          />
          <InfoRow
            icon="flag-outline"
            tone="warning"
            title="What the stars bury"
            description="Problems that several buyers report"
          />
          <InfoRow
            icon="tag-outline"
            tone="info"
            title="Whether the price is fair"
            description="Its history, and an alert when it drops"
          />
        </RowGroup>
      </Section>
    </>
  );
}

function RecentChecks(): ReactElement {
  const entries = useHistoryStore((state) => state.entries);
  if (entries.length === 0) {
    return <Introduction />;
  }
  return (
    <Section
      title="Recent checks"
      action={<TextButton label="See all" onPress={() => openTab('History')} />}
    >
      <RowGroup>
        {entries.slice(0, RECENT_CHECK_COUNT).map((entry) => (
          <Touchable
            key={serializeProductKey(entry)}
            role="button"
            aria-label={describeEntry(entry)}
            onPress={() => openReport(entry)}
          >
            <HistoryEntryContent entry={entry} />
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}

export function CheckScreen(): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <View style={[layout.row, styles.brand]}>
          <Mark size={36} />
          <Text variant="title">Fairstar</Text>
        </View>
        <Text role="heading" variant="display">
          {'Can you trust\nthose five stars?'}
        </Text>
        <LinkForm />
        <RecentChecks />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
