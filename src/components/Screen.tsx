import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../theme/ThemeContext';
import {ContentInsetContext} from './ContentInsetContext';
import {useBottomInset} from './useBottomInset';

const FLOATING_ACTION_MARGIN = 16;
const FLOATING_ACTION_HEIGHT = 56;

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** True when a tab bar below the screen already covers the bottom safe area. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** Must start at the top of the window, because KeyboardAvoidingView measures itself relative to its parent. */
export function Screen({
  header,
  footer,
  floatingAction,
  hasTabBar = false,
  children,
}: ScreenProps): ReactElement {
  const {colors, shadows} = useTheme();
  const insets = useSafeAreaInsets();
  const windowBottomInset = useBottomInset();
  const screenBottomInset = hasTabBar ? 0 : windowBottomInset;
  const bodyBottomInset = footer ? 0 : screenBottomInset;
  const floatingActionInset = floatingAction ? FLOATING_ACTION_HEIGHT + FLOATING_ACTION_MARGIN : 0;
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
  const screenStyle = {flex: 1, backgroundColor: colors.background};
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={screenStyle}>
      {header}
      <View className="flex-1" style={sideInsets}>
        <ContentInsetContext value={bodyBottomInset + floatingActionInset}>{children}</ContentInsetContext>
        {floatingAction ? (
          <View
            className="absolute"
            style={{
              right: insets.right + FLOATING_ACTION_MARGIN,
              bottom: bodyBottomInset + FLOATING_ACTION_MARGIN,
            }}>
            {floatingAction}
          </View>
        ) : null}
      </View>
      {footer ? (
        <View
          className="bg-surface"
          style={{...sideInsets, paddingBottom: screenBottomInset, boxShadow: shadows.footer}}>
          <View className="gap-2 px-4 py-3">{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
