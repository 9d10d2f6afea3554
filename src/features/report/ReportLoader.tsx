import type { ReactElement, ReactNode } from 'react';

import { useReport } from '../../api/analyses';
import { getErrorCode } from '../../api/errors';
import type { Report } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { LoadFailure } from '../../components/LoadFailure';
import { Centered, Screen, ScrollContent } from '../../components/Screen';
import type { ProductKey } from '../../lib/productKey';
import { openTab } from '../../navigation/routes';
import { ReportSkeleton } from './ReportSkeleton';

interface ReportLoaderProps {
  title: string;
  product: ProductKey;
  children: (report: Report) => ReactNode;
}

/** Renders `children` with the product's report, or a screen that explains its absence. */
export function ReportLoader({ title, product, children }: ReportLoaderProps): ReactElement {
  const { data, isLoading, isUnavailable, error, refetch } = useReport(product);
  if (data) {
    return <>{children(data)}</>;
  }
  const isNotFound = ['analysisNotFound', 'productUnavailable'].includes(getErrorCode(error));
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent>
        {isLoading && <ReportSkeleton />}
        {isUnavailable && (
          <Centered>
            {isNotFound ? (
              <EmptyState
                tone="neutral"
                icon="package-variant-remove"
                title="Product unavailable."
                message="We have no report for this product. Share its link again to get a new one."
              >
                <Button label="Check a product" onPress={() => openTab('Check')} />
              </EmptyState>
            ) : (
              <LoadFailure subject="this report" onRetry={refetch} />
            )}
          </Centered>
        )}
      </ScrollContent>
    </Screen>
  );
}
