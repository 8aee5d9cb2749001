import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';

const CARD_COUNT = 4;

export function AlertsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row justify-between">
            <SkeletonBlock className="h-4 w-1/2" />
            <SkeletonBlock className="h-5 w-16" />
          </View>
          <SkeletonBlock className="h-3 w-2/5" />
          <SkeletonBlock className="h-6 w-3/5" />
          <SkeletonBlock className="h-3 w-4/5" />
        </Card>
      ))}
    </Skeleton>
  );
}
