import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii } from '../../theme/tokens';

export function ReportSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading the report">
      <Card style={layout.row}>
        <SkeletonBlock width={120} height={120} radius={radii.pill} />
        <View style={[layout.fill, layout.stack]}>
          <SkeletonBlock />
          <SkeletonBlock width="80%" />
          <SkeletonBlock width="60%" />
        </View>
      </Card>
      <Card>
        <SkeletonBlock width="50%" height={26} />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Card>
    </Skeleton>
  );
}
