import type { ReactElement } from 'react';

import type { Report } from '../../api/types';
import { LinkRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Sparkline } from '../../components/Sparkline';
import { pickProductKey } from '../../lib/productKey';
import { navigationRef } from '../../navigation/routes';
import { useMoneyFormatter } from '../../store/useMoneyFormatter';
import { CurrentPrice } from '../prices/CurrentPrice';
import { describeDiscount, hasPriceStats } from '../prices/describePrice';
import { PriceStats } from '../prices/PriceStats';

const SPARKLINE_HEIGHT = 48;

export function PriceCard({ report }: { report: Report }): ReactElement {
  const { product, priceSummary } = report;
  const discount = describeDiscount(priceSummary, useMoneyFormatter(product.currency));
  return (
    <Section title="Price">
      <Card>
        <CurrentPrice report={report} />
        {hasPriceStats(priceSummary) && (
          <>
            <Sparkline points={priceSummary.sparkline} height={SPARKLINE_HEIGHT} />
            <PriceStats summary={priceSummary} currency={product.currency} />
          </>
        )}
        {discount && <Notice {...discount} />}
        <LinkRow
          label="Price history"
          onPress={() => navigationRef.navigate('Prices', pickProductKey(report))}
        />
      </Card>
    </Section>
  );
}
