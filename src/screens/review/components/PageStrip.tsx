import {memo, useState, type ReactElement} from 'react';
import {Image, Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {Easing, useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Icon} from '../../../components/Icon';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import {PagePicture} from '../../../features/invoicePages/PagePicture';
import type {PageSource} from '../../../features/invoicePages/pageSources';
import {usePageUri} from '../../../features/invoicePages/usePageUri';
import type {BoundingBox, FieldLocation, InvoicePageImage} from '../../../services/generatedApi';
import {computePageFrame} from '../pageLayout';

const HEIGHT_RATIO = 0.18;
const PAN_TIMING = {duration: 280, easing: Easing.out(Easing.cubic)};
const OUTLINE_PADDING = 4;
const TOP_OF_PAGE: BoundingBox = {x: 0, y: 0, width: 1, height: 0};

export interface PageFocus {
  location: FieldLocation | undefined;
  outline: 'warning' | 'selected' | 'none';
}

interface PageStripProps extends PageFocus {
  sources: PageSource[];
  /** The sizes of the upright pages. Empty when the invoice was not extracted. */
  pages: InvoicePageImage[];
  onOpen(pageNumber: number): void;
  /** Reports the strip's bottom edge in window coordinates. */
  onBottomChange(bottom: number): void;
}

interface PannedPageProps extends PageFocus {
  source: PageSource;
  page: InvoicePageImage;
  strip: {width: number; height: number};
}

function PannedPage({source, page, strip, location, outline}: PannedPageProps): ReactElement {
  const {uri, hasFailed} = usePageUri(source);
  const box = location?.boundingBox ?? TOP_OF_PAGE;
  const {left, top, width, height} = computePageFrame(strip, page, box);
  const frameStyle = useAnimatedStyle(
    () => ({
      left: withTiming(left, PAN_TIMING),
      top: withTiming(top, PAN_TIMING),
      width: withTiming(width, PAN_TIMING),
      height: withTiming(height, PAN_TIMING),
    }),
    [left, top, width, height],
  );

  if (uri === null) {
    return (
      <View className="flex-1 items-center justify-center px-6">
        {hasFailed ? (
          <Text variant="detail" tone="on-fill-muted" className="text-center">
            The page will show when there is a connection.
          </Text>
        ) : (
          <Spinner tone="on-fill" />
        )}
      </View>
    );
  }
  return (
    <Animated.View style={[styles.page, frameStyle]}>
      {/* Android would otherwise decode the image at the first size, and blur it on zooming in. */}
      <Image
        source={{uri}}
        resizeMethod="scale"
        resizeMode="stretch"
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
      {location && outline !== 'none' && (
        <View
          testID="page-outline"
          className="absolute"
          style={{
            left: `${box.x * 100}%`,
            top: `${box.y * 100}%`,
            width: `${box.width * 100}%`,
            height: `${box.height * 100}%`,
          }}>
          <View
            className={`flex-1 rounded-md border-2 ${outline === 'warning' ? 'border-warning-line' : 'border-accent'}`}
            style={{margin: -OUTLINE_PADDING}}>
            <View
              className={`flex-1 opacity-10 ${outline === 'warning' ? 'bg-warning-line' : 'bg-accent'}`}
            />
          </View>
        </View>
      )}
    </Animated.View>
  );
}

/** The page above the fields, panned to `location`. */
export const PageStrip = memo(function PageStripView({
  sources,
  pages,
  location,
  outline,
  onOpen,
  onBottomChange,
}: PageStripProps): ReactElement | null {
  const height = Math.round(useWindowDimensions().height * HEIGHT_RATIO);
  const [width, setWidth] = useState(0);
  const pageNumber = location?.pageNumber ?? 1;
  const source = sources[pageNumber - 1];
  const page = pages[pageNumber - 1];
  if (source === undefined) return null;

  return (
    <Pressable
      role="button"
      aria-label={`Open page ${pageNumber} of ${sources.length}`}
      onPress={() => onOpen(pageNumber)}
      onLayout={({nativeEvent: {layout}}) => {
        setWidth(layout.width);
        onBottomChange(layout.y + layout.height);
      }}
      className="overflow-hidden border-b-2 border-viewer bg-viewer active:opacity-90"
      style={{height}}>
      {page === undefined && <PagePicture source={source} />}
      {page !== undefined && width > 0 && (
        <PannedPage
          key={source.key}
          source={source}
          page={page}
          strip={{width, height}}
          location={location}
          outline={outline}
        />
      )}
      <View className="absolute right-1.5 top-1.5 h-6 flex-row items-center gap-1 rounded-lg bg-toast px-1.5">
        <Icon name="expand-outline" size={13} tone="on-fill" />
        {sources.length > 1 && (
          <Text variant="caption" weight="700" tone="on-fill" allowFontScaling={false}>
            {pageNumber}/{sources.length}
          </Text>
        )}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({page: {position: 'absolute'}});
