import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Skeleton, SkeletonBlock, SkeletonRows} from '../../../components/Skeleton';

function StatSkeleton(): ReactElement {
  return (
    <Card className="flex-1 gap-3">
      <SkeletonBlock className="h-5 w-3/5" />
      <SkeletonBlock className="h-7 w-4/5" />
      <SkeletonBlock className="h-3" />
    </Card>
  );
}

export function HomeSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="flex-row gap-3">
        <StatSkeleton />
        <StatSkeleton />
      </View>
      <SkeletonBlock className="h-16" />
      <SkeletonBlock className="my-2 h-4 w-32" />
      <SkeletonRows rowCount={5} />
    </Skeleton>
  );
}
