import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAlert, useSaveAlert } from '../../api/alerts';
import { useReport } from '../../api/analyses';
import { getErrorCode } from '../../api/errors';
import { usePrices } from '../../api/prices';
import type { Alert, PriceSummary } from '../../api/types';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { getCurrentEpochDay } from '../../lib/dates';
import { getCurrencySymbol, getFractionDigits } from '../../lib/money';
import type { ProductKey } from '../../lib/productKey';
import { formatCount } from '../../lib/text';
import { openTab } from '../../navigation/routes';
import { useIsOnline } from '../../store/connection';
import { useSettingsStore } from '../../store/settings';
import { useMoneyFormatter } from '../../store/useMoneyFormatter';
import { spacing } from '../../theme/tokens';
import { describePeriod, hasPriceStats } from '../prices/describePrice';
import { selectPoints } from '../prices/priceRange';
import { describeSaveError } from './describeAlert';
import { isValidTarget, parseTarget, subtractTenPercent } from './target';

const MAX_INPUT_LENGTH = 20;

interface TargetFrequencyNoteProps {
  productKey: ProductKey;
  summary: PriceSummary | undefined;
  amount: string | null;
}

/** How often the price has met the target, which tells whether it is realistic. */
function TargetFrequencyNote({
  productKey,
  summary,
  amount,
}: TargetFrequencyNoteProps): ReactElement {
  const points = usePrices(productKey).data;
  let message = 'We check the price at least every 6 hours and tell you once.';
  if (amount && points && summary && hasPriceStats(summary)) {
    const dayCount = selectPoints(points, '1Y', getCurrentEpochDay()).filter(
      (point) => Number(point.price) <= Number(amount),
    ).length;
    message =
      dayCount === 0
        ? `It hasn’t been this low ${describePeriod(summary)}.`
        : `It was at or below this price on ${formatCount(dayCount, 'day')} ${describePeriod(summary)}.`;
  }
  return (
    <Text variant="caption" color="textMuted">
      {message}
    </Text>
  );
}

interface AlertFormProps {
  productKey: ProductKey;
  currentPrice: string;
  currency: string;
  onSaved: (alert: Alert) => void;
}

export function AlertForm({
  productKey,
  currentPrice,
  currency,
  onSaved,
}: AlertFormProps): ReactElement {
  const isOnline = useIsOnline();
  const formatPrice = useMoneyFormatter(currency);
  const display = useSettingsStore((settings) => settings.currencyDisplay);
  const alert = useAlert(productKey);
  const summary = useReport(productKey).data?.priceSummary;
  const saveAlert = useSaveAlert(productKey);
  const isRearming = alert?.status === 'triggered';
  const isAtLimit = getErrorCode(saveAlert.error) === 'alertLimitReached';
  const tenPercentTarget = subtractTenPercent(currentPrice, currency);
  const [text, setText] = useState(alert && !isRearming ? alert.targetPrice : tenPercentTarget);
  const [inputError, setInputError] = useState<string | null>(null);

  const target = parseTarget(text, currentPrice, currency);
  const amount = 'amount' in target ? target.amount : null;
  const lowPrice = summary && hasPriceStats(summary) ? summary.low1y : null;
  const symbol = getCurrencySymbol(currency);
  const quickTargets = [
    { label: '1-year low', price: lowPrice },
    { label: '−10%', price: tenPercentTarget },
  ];

  const changeText = (newText: string): void => {
    setText(newText);
    setInputError(null);
  };
  const submitTarget = (): void => {
    if ('message' in target) {
      setInputError(target.message);
    } else {
      Keyboard.dismiss();
      saveAlert.mutate(target.amount, { onSuccess: onSaved });
    }
  };

  return (
    <>
      <Text role="heading" variant="title">
        {isRearming ? 'Tell me again when it drops to' : 'Tell me when it drops to'}
      </Text>
      <StatRow>
        <Stat label="Current price" value={formatPrice(currentPrice)} />
        <Stat label="1-year low" value={lowPrice ? formatPrice(lowPrice) : 'Not known yet'} />
      </StatRow>
      <TextField
        isLarge
        label="Target price"
        inputMode={getFractionDigits(currency) > 0 ? 'decimal' : 'numeric'}
        maxLength={MAX_INPUT_LENGTH}
        selectTextOnFocus
        value={text}
        onChangeText={changeText}
        error={inputError}
        leading={
          display === 'symbol' &&
          symbol !== currency && (
            <Text variant="title" color="textMuted">
              {symbol}
            </Text>
          )
        }
        trailing={
          <Text color="textMuted" style={styles.currency}>
            {currency}
          </Text>
        }
      />
      <View role="radiogroup" aria-label="Quick targets" style={layout.wrappingRow}>
        {quickTargets.map(({ label, price }) => (
          <Chip
            key={label}
            label={label}
            isSelected={price !== null && price === amount}
            disabled={price === null || !isValidTarget(price, currentPrice)}
            onPress={() => changeText(price ?? '')}
          />
        ))}
      </View>
      <TargetFrequencyNote productKey={productKey} summary={summary} amount={amount} />
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          isStrong
          message="You’re offline. Saving an alert needs a connection."
        />
      )}
      {isOnline && saveAlert.error && (
        <Notice
          tone="danger"
          icon="alert-circle"
          isStrong
          isAnnounced
          message={describeSaveError(saveAlert.error)}
          onPress={isAtLimit ? () => openTab('Watchlist') : undefined}
        />
      )}
      <Button
        label={saveAlert.isPending ? 'Saving…' : 'Save alert'}
        isBusy={saveAlert.isPending}
        disabled={!isOnline}
        onPress={submitTarget}
      />
    </>
  );
}

const styles = StyleSheet.create({
  currency: { marginRight: spacing.md },
});
