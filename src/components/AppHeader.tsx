import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_COMPACT_FONT_SCALE} from '../theme/typography';
import {IconButton, type IconButtonProps} from './IconButton';
import {Text} from './Text';

interface AppHeaderProps {
  title: string;
  onMenuPress?(): void;
  onBackPress?(): void;
  /** Short text at the right, such as the business name. */
  caption?: string;
  /** HeaderAction elements. */
  children?: ReactNode;
}

export function AppHeader({
  title,
  onMenuPress,
  onBackPress,
  caption,
  children,
}: AppHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="bg-header"
      style={{paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}}>
      <View className="h-14 flex-row items-center px-1.5">
        {onMenuPress && <HeaderAction icon="menu" label="Open menu" onPress={onMenuPress} />}
        {onBackPress && <HeaderAction icon="arrow-back" label="Back" onPress={onBackPress} />}
        <Text
          role="heading"
          variant="header"
          tone="on-fill"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className={`shrink ${onMenuPress || onBackPress ? 'ml-1' : 'ml-2.5'}`}>
          {title}
        </Text>
        <View className="flex-1">
          {caption ? (
            <Text
              variant="detail"
              weight="600"
              tone="on-fill"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="px-2.5 text-right">
              {caption}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
}

export function HeaderAction(props: Omit<IconButtonProps, 'tone' | 'size'>): ReactElement {
  return <IconButton tone="on-fill" size={24} {...props} />;
}
