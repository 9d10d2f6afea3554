import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Centered, Screen, ScrollContent } from '../../components/Screen';
import { openTab } from '../../navigation/routes';

export function UnsupportedShareScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Shared link" />}>
      <ScrollContent>
        <Centered>
          <EmptyState
            tone="warning"
            icon="link-variant-off"
            title="This doesn't look like a product page."
            message="Open a single product in the Amazon app, tap Share, then choose Fairstar. Searches, lists and shop pages can’t be checked."
          >
            <Button label="Paste a link instead" onPress={() => openTab('Check')} />
          </EmptyState>
        </Centered>
      </ScrollContent>
    </Screen>
  );
}
