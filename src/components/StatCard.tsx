import {useState, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useLayoutSize} from '../hooks/useLayoutSize';
import type {Tone} from '../theme/tones';
import {TYPOGRAPHY} from '../theme/typography';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

/** The mean width of a character of a formatted amount, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const LINE_HEIGHT_RATIO = 1.2;

interface StatCardProps {
  icon: IconName;
  label: string;
  value: string;
  /** The length of the longest value in the row, so that its cards have one font size. */
  maxValueLength?: number;
  caption?: string;
  tone?: Tone;
  onPress?(): void;
}

/** Shares the width of a wrapping flex-row parent with its siblings. A long value shrinks to stay on one line. */
export function StatCard({
  icon,
  label,
  value,
  maxValueLength = value.length,
  caption,
  tone,
  onPress,
}: StatCardProps): ReactElement {
  const [valueWidth, setValueWidth] = useState(0);
  const fittedFontSize = valueWidth > 0 ? valueWidth / (maxValueLength * CHARACTER_WIDTH_RATIO) : Infinity;
  const {fontScale} = useWindowDimensions();
  const {isLargeText} = useLayoutSize();
  const fontSize = Math.min(TYPOGRAPHY.figure.fontSize * fontScale, fittedFontSize);
  const lineHeight = Math.max(TYPOGRAPHY.figure.lineHeight, fontSize * LINE_HEIGHT_RATIO);
  return (
    <Card isPadded={false} onPress={onPress} className={isLargeText ? 'w-full' : 'flex-1'}>
      <View className="gap-1.5 px-3 pb-2 pt-3">
        <View className="flex-row items-center gap-2">
          <IconTile icon={icon} tone={tone} size="small" />
          <Text variant="label" tone="muted" className="flex-1">
            {label}
          </Text>
        </View>
        <View onLayout={event => setValueWidth(event.nativeEvent.layout.width)}>
          <Text
            variant="figure"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{fontSize, lineHeight}}
            allowFontScaling={false}>
            {value}
          </Text>
        </View>
      </View>
      {caption ? (
        <View className="grow justify-center rounded-b-[19px] bg-surface-raised px-3 py-2">
          <Text variant="caption" tone="muted-strong">
            {caption}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}
