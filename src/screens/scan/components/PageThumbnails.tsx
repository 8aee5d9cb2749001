import type {ReactElement} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {PagePicture} from '../../../features/invoicePages/PagePicture';
import type {PageSource} from '../../../features/invoicePages/pageSources';

interface PageThumbnailsProps {
  pages: PageSource[];
  hint: string | undefined;
  onRemove(key: string): void;
}

export function PageThumbnails({pages, hint, onRemove}: PageThumbnailsProps): ReactElement {
  return (
    <View className="min-h-[76px] flex-row items-center gap-1">
      {pages.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={{flexGrow: 0}}>
          {pages.map((page, index) => (
            <Animated.View key={page.key} entering={FadeIn}>
              <Pressable
                role="button"
                aria-label={`Remove page ${index + 1}`}
                onPress={() => onRemove(page.key)}
                className="pr-2.5 pt-2.5 active:opacity-60">
                <View className="h-[62px] w-[46px] overflow-hidden rounded-lg border-2 border-accent bg-viewer">
                  <PagePicture source={page} />
                </View>
                <View className="absolute right-0.5 top-0.5 h-5 w-5 items-center justify-center rounded-full bg-viewer">
                  <Icon name="close" size={14} tone="on-fill" />
                </View>
              </Pressable>
            </Animated.View>
          ))}
        </ScrollView>
      )}
      {hint !== undefined && (
        <Text
          variant="detail"
          tone="on-fill-muted"
          className={`flex-1 pt-2.5 ${pages.length === 0 ? 'text-center' : ''}`}>
          {hint}
        </Text>
      )}
    </View>
  );
}
