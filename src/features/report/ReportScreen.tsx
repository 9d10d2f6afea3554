import { useEffect, useState, type ReactElement } from 'react';

import { useAlert } from '../../api/alerts';
import { useRunAnalysis } from '../../api/analyses';
import { recordView } from '../../api/recordView';
import type { Report } from '../../api/types';
import { Button, IconButton } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { useIsCompact } from '../../components/useIsCompact';
import { isSameProduct, pickProductKey } from '../../lib/productKey';
import { openAboveTabs, type ScreenProps } from '../../navigation/routes';
import { useClock } from '../../store/clock';
import { useIsOnline } from '../../store/connection';
import { useMoneyFormatter } from '../../store/useMoneyFormatter';
import { AlertButton } from '../alerts/AlertButton';
import { AlertSheet } from '../alerts/AlertSheet';
import { describeAlert } from '../alerts/describeAlert';
import { describeAge, describeRefresh } from './describeStatus';
import { PriceCard } from './PriceCard';
import { RedFlags } from './RedFlags';
import { ReportLoader } from './ReportLoader';
import { ReportHeader } from './ReportHeader';
import { ReviewBreakdown } from './ReviewBreakdown';
import { ScoreCard } from './ScoreCard';
import { StorefrontRatings } from './StorefrontRatings';
import { useReportActions } from './useReportActions';

const TITLE = 'Product report';

function ReportSections({ report }: { report: Report }): ReactElement {
  // Without readable reviews, the store's own figures are the best evidence, so they come first.
  if (report.reviewsAnalysed === 0) {
    return (
      <>
        <ScoreCard report={report} />
        <StorefrontRatings product={report.product} />
        <PriceCard report={report} />
      </>
    );
  }
  return (
    <>
      <ScoreCard report={report} />
      <ReviewBreakdown report={report} />
      <RedFlags report={report} />
      <PriceCard report={report} />
      <StorefrontRatings product={report.product} />
    </>
  );
}

function ReportView({
  report,
  isSubstitute,
}: {
  report: Report;
  isSubstitute?: boolean;
}): ReactElement {
  const { product } = report;
  const isOnline = useIsOnline();
  const alert = useAlert(report);
  const formatPrice = useMoneyFormatter(product.currency);
  const { openInStorefront, shareReport } = useReportActions(report);
  const refresh = useRunAnalysis();
  const now = useClock();
  const isCompact = useIsCompact();
  const [isAlertSheetOpen, setIsAlertSheetOpen] = useState(false);
  const openAlertSheet = (): void => setIsAlertSheetOpen(true);
  useEffect(() => recordView(report), [report]);

  const showSubstitute = (newReport: Report): void => {
    if (!isSameProduct(newReport, report)) {
      openAboveTabs('Report', { ...pickProductKey(newReport), isSubstitute: true });
    }
  };
  const startRefresh = (): void =>
    refresh.mutate({ url: product.url, refresh: true }, { onSuccess: showSubstitute });
  const refreshNotice = isOnline ? describeRefresh(report, refresh, now) : null;
  const ageNotice = refreshNotice ? null : describeAge(report, isOnline, startRefresh);
  const storefrontAction = {
    icon: 'open-in-new',
    label: 'Open in store',
    onPress: openInStorefront,
  } as const;

  return (
    <Screen
      header={
        <StackHeader title={isCompact ? 'Report' : TITLE}>
          <IconButton
            label="Refresh"
            icon="refresh"
            disabled={!isOnline || refresh.isPending}
            onPress={startRefresh}
          />
          <IconButton label="Share report" icon="export-variant" onPress={shareReport} />
        </StackHeader>
      }
      notice={refreshNotice && <Notice {...refreshNotice} isAnnounced />}
      footer={
        <>
          <AlertButton product={product} alert={alert} onPress={openAlertSheet} />
          {isCompact ? (
            <IconButton color="primary" {...storefrontAction} />
          ) : (
            <Button
              variant={product.offerStatus === 'new' ? 'outline' : 'accent'}
              style={layout.grow}
              {...storefrontAction}
            />
          )}
        </>
      }
    >
      <ScrollContent>
        <ReportHeader report={report} />
        {ageNotice && <Notice {...ageNotice} />}
        {isSubstitute && (
          <Notice
            tone="warning"
            icon="swap-horizontal"
            message="Amazon showed a different version of the product than your link names. This report is for the one above."
          />
        )}
        {alert && <Notice {...describeAlert(alert, formatPrice)} onPress={openAlertSheet} />}
        <ReportSections report={report} />
      </ScrollContent>
      <AlertSheet
        product={product}
        isOpen={isAlertSheetOpen}
        onClose={() => setIsAlertSheetOpen(false)}
      />
    </Screen>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  return (
    <ReportLoader title={TITLE} product={route.params}>
      {(report) => <ReportView report={report} isSubstitute={route.params.isSubstitute} />}
    </ReportLoader>
  );
}
