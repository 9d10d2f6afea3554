import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useReport, useRunAnalysis } from '../../api/analyses';
import { isConnectionError } from '../../api/errors';
import { useTrackEvent } from '../../api/events';
import type { AnalysisProgress } from '../../api/runAnalysis';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { layout } from '../../components/layout';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatAge } from '../../lib/dates';
import { parseLink } from '../../lib/link';
import { pickProductKey, type ProductKey } from '../../lib/productKey';
import { openReport, openTab, type ScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../store/connection';
import { setLinkDraft } from '../../store/pendingLinks';
import { ReportSkeleton } from '../report/ReportSkeleton';
import { describeFailure } from './describeFailure';
import { StageList } from './StageList';

function EarlierReportButton({ product }: { product: ProductKey }): ReactElement | null {
  const report = useReport(product).data;
  if (!report) {
    return null;
  }
  return (
    <Button
      variant="outline"
      label={`See report from ${formatAge(report.createdAt)}`}
      onPress={() => openReport(report)}
    />
  );
}

interface FailureCardProps {
  error: Error;
  product: ProductKey | null;
  onRetry: () => void;
}

function FailureCard({ error, product, onRetry }: FailureCardProps): ReactElement {
  const isOnline = useIsOnline();
  const { canRetry, ...content } = describeFailure(error);
  return (
    <EmptyState tone="warning" {...content}>
      {canRetry ? (
        <Button label="Try again" icon="refresh" disabled={!isOnline} onPress={onRetry} />
      ) : (
        <Button label="Check another product" onPress={() => openTab('Check')} />
      )}
      {product && <EarlierReportButton product={product} />}
    </EmptyState>
  );
}

export function AnalysisScreen({ route, navigation }: ScreenProps<'Analysis'>): ReactElement {
  const { text } = route.params;
  const trackEvent = useTrackEvent();
  const [progress, setProgress] = useState<AnalysisProgress | null>(null);
  const { mutate, error } = useRunAnalysis(setProgress);
  const link = parseLink(text);
  const product = link.kind === 'product' ? link : progress;

  const startAnalysis = useCallback(() => {
    trackEvent('checkStarted');
    // These callbacks do not run if the user has left the screen.
    mutate(
      { url: text },
      {
        onSuccess: (report) => {
          trackEvent('checkCompleted');
          const isSubstitute = report.requestedProductId !== null;
          navigation.replace('Report', { ...pickProductKey(report), isSubstitute });
        },
        onError: (failure) => {
          trackEvent('checkFailed');
          if (isConnectionError(failure)) {
            setLinkDraft(text);
          }
        },
      },
    );
  }, [mutate, navigation, text, trackEvent]);
  useEffect(startAnalysis, [startAnalysis]);

  const retryAnalysis = (): void => {
    setLinkDraft('');
    setProgress(null);
    startAnalysis();
  };

  return (
    <Screen header={<StackHeader title="Checking product" />}>
      <ScrollContent>
        <View accessible style={layout.spreadRow}>
          <Text variant="overline" color="textMuted">
            {product ? 'Product ID' : 'Short link'}
          </Text>
          {product ? (
            <Text variant="heading">{product.productId}</Text>
          ) : (
            !error && <Text color="textMuted">Finding the product…</Text>
          )}
        </View>
        {error ? (
          <FailureCard error={error} product={product} onRetry={retryAnalysis} />
        ) : (
          <>
            <StageList
              stage={progress ? (progress.stage ?? 'scoring') : 'fetchingProduct'}
              reviewCount={progress?.reviewsAnalysed ?? 0}
            />
            <ReportSkeleton />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
