import type { ReactElement } from 'react';

import { RowGroup } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { InfoRow } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ABOUT_SECTIONS } from './aboutSections';

export function AboutScoreScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="About the score" />}>
      <ScrollContent>
        <Text>
          The trust score runs from 0 to 100. It says how far the reviews can be trusted and what
          the trustworthy ones think.
        </Text>
        {ABOUT_SECTIONS.map(({ title, rows }) => (
          <Section key={title} title={title}>
            <RowGroup>
              {rows.map(({ figure, ...row }) => (
                <InfoRow
                  key={row.title}
                  {...row}
                  trailing={figure && <Text variant="heading">{figure}</Text>}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
