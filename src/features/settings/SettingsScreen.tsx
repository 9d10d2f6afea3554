import { useState, type ReactElement } from 'react';

import { RowGroup } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import { layout } from '../../components/layout';
import { NavigationRow, SwitchRow } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatMoney, type CurrencyDisplay } from '../../lib/money';
import { navigationRef } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import type { AppearancePreference, NotificationPermission } from '../../platform/types';
import { updateSettings, useSettingsStore } from '../../store/settings';
import { useManagePermission, useNotificationPermission } from '../../api/notificationPermission';
import { DeleteDataSheet } from './DeleteDataSheet';
import { OptionSheet, type Option } from './OptionSheet';

const PERMISSION_DESCRIPTIONS: Record<NotificationPermission, string> = {
  granted: 'On · open system settings',
  denied: 'Off, so alerts are paused · open system settings',
  notRequested: 'Not set up · tap to allow price alerts',
};

const CURRENCY_OPTIONS: Option<CurrencyDisplay>[] = [
  {
    value: 'symbol',
    title: 'Symbol',
    description: formatMoney(52, 'USD', 'symbol'),
    icon: 'currency-usd',
  },
  {
    value: 'code',
    title: 'Code',
    description: formatMoney(52, 'USD', 'code'),
    icon: 'alphabetical-variant',
  },
];

const APPEARANCE_OPTIONS: Option<AppearancePreference>[] = [
  {
    value: 'system',
    title: 'Automatic',
    description: 'Same as your phone',
    icon: 'theme-light-dark',
  },
  { value: 'light', title: 'Light', description: 'Always light', icon: 'white-balance-sunny' },
  { value: 'dark', title: 'Dark', description: 'Always dark', icon: 'weather-night' },
];

type SheetName = 'currency' | 'appearance' | 'deleteData';

export function SettingsScreen(): ReactElement {
  const { appVersion } = usePlatform();
  const { currencyDisplay, appearance, analyticsOptOut } = useSettingsStore();
  const permission = useNotificationPermission() ?? 'notRequested';
  const managePermission = useManagePermission();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const currencyOption = CURRENCY_OPTIONS.find(({ value }) => value === currencyDisplay);
  const appearanceOption = APPEARANCE_OPTIONS.find(({ value }) => value === appearance);

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScrollContent>
        <Section title="Preferences">
          <RowGroup>
            <NavigationRow
              icon={permission === 'denied' ? 'bell-off-outline' : 'bell-outline'}
              tone={permission === 'denied' ? 'warning' : 'primary'}
              title="Notifications"
              description={PERMISSION_DESCRIPTIONS[permission]}
              onPress={managePermission}
            />
            <NavigationRow
              icon="currency-usd"
              title="Currency display"
              description={`${currencyOption?.title}, as in ${currencyOption?.description}`}
              onPress={() => setOpenSheet('currency')}
            />
            <NavigationRow
              icon="theme-light-dark"
              title="Appearance"
              description={appearanceOption?.description ?? ''}
              onPress={() => setOpenSheet('appearance')}
            />
          </RowGroup>
        </Section>
        <Section title="Privacy">
          <RowGroup>
            <SwitchRow
              icon="chart-box-outline"
              title="Share usage data"
              description="Anonymous. Never the products you check."
              isOn={!analyticsOptOut}
              onChange={(isOn) => updateSettings({ analyticsOptOut: !isOn })}
            />
            <NavigationRow
              icon="trash-can-outline"
              tone="danger"
              title="Delete my data"
              description="Alerts, history and this device’s ID"
              onPress={() => setOpenSheet('deleteData')}
            />
          </RowGroup>
        </Section>
        <Section title="About">
          <RowGroup>
            <NavigationRow
              icon="gauge"
              title="About the score"
              description="How it works, and how often it is wrong"
              onPress={() => navigationRef.navigate('AboutScore')}
            />
          </RowGroup>
        </Section>
        <Text variant="footnote" color="textMuted" style={layout.centeredText}>
          Fairstar {appVersion} · Not affiliated with Amazon
        </Text>
      </ScrollContent>
      <OptionSheet
        title="Currency display"
        note="Prices always stay in their store’s own currency."
        options={CURRENCY_OPTIONS}
        value={currencyDisplay}
        onChange={(value) => updateSettings({ currencyDisplay: value })}
        isOpen={openSheet === 'currency'}
        onClose={closeSheet}
      />
      <OptionSheet
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
        isOpen={openSheet === 'appearance'}
        onClose={closeSheet}
      />
      <DeleteDataSheet isOpen={openSheet === 'deleteData'} onClose={closeSheet} />
    </Screen>
  );
}
