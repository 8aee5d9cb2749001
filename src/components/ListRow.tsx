import type {ReactElement, ReactNode} from 'react';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {useLayoutSize} from '../hooks/useLayoutSize';
import type {ColorName} from '../theme/themes';
import {Card, type CardProps} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';

/** Of the title and of the subtitle, at the default text size. */
const MAX_LINE_COUNT = 3;

interface ListRowProps extends Pick<
  CardProps,
  'outline' | 'onPress' | 'onLongPress' | 'aria-label' | 'testID'
> {
  /** A card stands alone; a plain row goes inside a DividedCard or a sheet. */
  variant?: 'card' | 'plain';
  title: string;
  titleTone?: ColorName;
  titleBadge?: ReactNode;
  subtitle?: string | null;
  leading?: ReactNode;
  /** An amount at the right. */
  value?: string | null;
  /** Shown at the right, below value. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  variant = 'card',
  title,
  titleTone,
  titleBadge,
  subtitle,
  leading,
  value,
  trailing,
  hasChevron = false,
  outline,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const maxLineCount = Math.ceil(MAX_LINE_COUNT * useWindowDimensions().fontScale);
  const isValueStacked = useLayoutSize().isLargeText && Boolean(value);
  const valueText = value ? (
    <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="title" tone={titleTone} numberOfLines={maxLineCount} className="shrink">
            {title}
          </Text>
          {titleBadge}
        </View>
        {subtitle ? (
          <Text variant="detail" tone="muted" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {isValueStacked && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            {valueText}
            {trailing}
          </View>
        )}
      </View>
      {!isValueStacked && (value || trailing) ? (
        <View className="max-w-[55%] items-end gap-1">
          {valueText}
          {trailing}
        </View>
      ) : null}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  const rowClassName = 'min-h-[52px] flex-row items-center gap-3';
  if (variant === 'card') {
    return (
      <Card shape="row" outline={outline} onPress={onPress} className={rowClassName} {...props}>
        {content}
      </Card>
    );
  }
  if (!onPress)
    return (
      <View className={`py-3 ${rowClassName}`} {...props}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`py-3 active:opacity-60 ${rowClassName}`}
      {...props}>
      {content}
    </Pressable>
  );
}
