import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Keyboard, Modal, Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {Easing, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useIsScreenFocused} from '../../hooks/useIsScreenFocused';
import {ThemeScope} from '../../theme/ThemeScope';
import {ContentInsetContext} from '../ContentInsetContext';
import {FocusedFieldContext, ScrollIntoViewContext} from '../ScrollContent';
import {LayerIdContext, useOverlayState} from './OverlayContext';
import {EXIT_DURATION_MS, useModalLayer} from './useModalLayer';

const ENTER_DURATION_MS = 240;

export interface AppModalProps {
  visible: boolean;
  /** Names the dialog for screen readers. */
  label: string;
  /** Called for a press on the backdrop and for Android's back button. */
  onClose(): void;
  /** Called after dismissal, when iOS can present a share sheet or a file picker. */
  onClosed?(): void;
  /** The distance in points from which the content slides up. */
  slideDistance?: number;
  isBackdropDimmed?: boolean;
  canHostDialog?: boolean;
  children: ReactNode;
}

/**
 * The base of every sheet, dialog and full-screen viewer. A modal shows above another only when it is that
 * modal's descendant. A sibling waits until the open modal has closed, because iOS cannot present both.
 */
export function AppModal({
  visible,
  label,
  onClose,
  onClosed,
  slideDistance = 0,
  isBackdropDimmed = true,
  canHostDialog = true,
  children,
}: AppModalProps): ReactElement | null {
  const {renderOverlays} = useOverlayState();
  // A notification can open another screen. Android then dismisses the modal, whose layer would block all others.
  const isScreenFocused = useIsScreenFocused();
  const {id, isClosing, isPresented} = useModalLayer({
    visible: visible && isScreenFocused,
    canHostDialog,
    onClosed,
  });
  const isOpen = isPresented && !isClosing;
  const progress = useSharedValue(0);

  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);
  useEffect(() => {
    const duration = isOpen ? ENTER_DURATION_MS : EXIT_DURATION_MS;
    progress.set(withTiming(isOpen ? 1 : 0, {duration, easing: Easing.out(Easing.cubic)}));
  }, [isOpen, progress]);

  const backdropStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{translateY: (1 - progress.get()) * slideDistance}],
  }));

  if (!isPresented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}>
      <GestureHandlerRootView>
        <ThemeScope>
          <LayerIdContext value={id}>
            <View
              collapsable={false}
              aria-hidden={isClosing}
              onAccessibilityEscape={onClose}
              style={isClosing ? styles.closing : styles.open}>
              <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
                <Pressable
                  aria-hidden
                  accessible={false}
                  tabIndex={-1}
                  onPress={() => onClose()}
                  className={`flex-1 ${isBackdropDimmed ? 'bg-scrim' : ''}`}
                />
              </Animated.View>
              <Animated.View pointerEvents="box-none" style={[styles.open, contentStyle]}>
                {/* The scrolling view that contains this modal's element does not contain its content. */}
                <ContentInsetContext value={0}>
                  <ScrollIntoViewContext value={null}>
                    <FocusedFieldContext value={null}>{children}</FocusedFieldContext>
                  </ScrollIntoViewContext>
                </ContentInsetContext>
              </Animated.View>
            </View>
            {renderOverlays(id)}
          </LayerIdContext>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  open: {flex: 1},
  closing: {flex: 1, pointerEvents: 'none'},
});
