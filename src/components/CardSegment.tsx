import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Divider} from './Card';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list whose rows join into a DividedCard. */
export function CardSegment({isFirst, isLast, children}: CardSegmentProps): ReactElement {
  const topClassName = isFirst ? 'rounded-t-card border-t pt-0.5' : '';
  // Overlapping the next row by 1 point hides the gap that a fractional row height leaves.
  const bottomClassName = isLast ? 'rounded-b-card border-b pb-0.5' : '-mb-px';
  return (
    <View className={`border-x border-border bg-surface px-4 ${topClassName} ${bottomClassName}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
