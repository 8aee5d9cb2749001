import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../theme/ThemeContext';
import {IconButton} from '../IconButton';
import {ScrollContent} from '../ScrollContent';
import {Text} from '../Text';
import {useBottomInset} from '../useBottomInset';
import {AppModal, type AppModalProps} from './AppModal';

const SLIDE_DISTANCE = 320;
const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;
/** Below the status bar. The tallest sheet covers the header's title instead of cutting through it. */
const TOP_MARGIN = 12;

export interface BottomSheetProps extends Pick<
  AppModalProps,
  'visible' | 'onClose' | 'onClosed' | 'isBackdropDimmed'
> {
  title: string;
  subtitle?: string;
  /** Shown before the close button. */
  headerAction?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** A fitted sheet scrolls its children. A full sheet leaves scrolling to them, as a list needs. */
  height?: 'fitted' | 'full';
  /** The height in points, from the top of the window, that the sheet leaves uncovered. */
  topOffset?: number;
  children: ReactNode;
}

export function BottomSheet({
  visible,
  onClosed,
  isBackdropDimmed,
  ...panelProps
}: BottomSheetProps): ReactElement {
  return (
    <AppModal
      visible={visible}
      label={panelProps.title}
      onClose={panelProps.onClose}
      onClosed={onClosed}
      isBackdropDimmed={isBackdropDimmed}
      slideDistance={SLIDE_DISTANCE}>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </AppModal>
  );
}

function SheetPanel({
  title,
  subtitle,
  headerAction,
  footer,
  height = 'fitted',
  topOffset,
  onClose,
  children,
}: Omit<BottomSheetProps, 'visible'>): ReactElement {
  const {colors, shadows} = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({transform: [{translateY: dragOffset.get()}]}));
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: 8,
    onUpdate: event => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) onClose();
      // The owner may keep the sheet open, for example to ask about unsaved edits.
      dragOffset.set(withTiming(0));
    },
  });
  const panelStyle = {
    flexGrow: height === 'full' ? 1 : 0,
    marginTop: topOffset ?? insets.top + TOP_MARGIN,
    paddingBottom: bottomInset,
    backgroundColor: colors.surface,
    boxShadow: shadows.footer,
  };

  return (
    <Animated.View style={[styles.panel, panelStyle, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} className="pb-1 pl-4 pr-1.5 pt-2">
          <View className="h-1 w-10 self-center rounded-full bg-border-strong" />
          <View className="mt-1 flex-row items-center">
            <View className="flex-1 py-1">
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="detail" tone="muted" className="pb-1">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {headerAction}
            <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {height === 'full' ? (
        <View className="flex-1">{children}</View>
      ) : (
        <ScrollContent className="gap-3 px-4 pb-4 pt-1">{children}</ScrollContent>
      )}
      {footer ? <View className="gap-2 border-t border-border px-4 py-3">{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end'},
  panel: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
});
