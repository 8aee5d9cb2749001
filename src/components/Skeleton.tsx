import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';
import {Card} from './Card';

const PULSE_DURATION_MS = 800;

/** Pulses its placeholders together. Reanimated skips the animation when reduced motion is on. */
export function Skeleton({children}: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      <View className="gap-2.5">{children}</View>
    </Animated.View>
  );
}

/** className gives the size. */
export function SkeletonBlock({className}: {className: string}): ReactElement {
  return <View className={`rounded-control bg-skeleton ${className}`} />;
}

export function SkeletonRows({rowCount = 6}: {rowCount?: number}): ReactElement[] {
  return Array.from({length: rowCount}, (_, index) => (
    <Card key={index} shape="row" className="flex-row items-center gap-3">
      <SkeletonBlock className="h-10 w-10" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className={index % 2 === 0 ? 'h-3.5 w-3/4' : 'h-3.5 w-3/5'} />
        <SkeletonBlock className="h-3 w-2/5" />
      </View>
      <SkeletonBlock className="h-3.5 w-14" />
    </Card>
  ));
}

export function ListSkeleton({rowCount}: {rowCount?: number}): ReactElement {
  return (
    <Skeleton>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

/** A summary card above a few rows. */
export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card className="gap-3">
        <SkeletonBlock className="h-3 w-24" />
        <SkeletonBlock className="h-7 w-40" />
        <SkeletonBlock className="h-36" />
      </Card>
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
