import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../theme/ThemeContext';
import {IconTile} from '../IconTile';
import {Text} from '../Text';
import type {ToastOptions} from './ToastContext';

const ICONS = {success: 'checkmark', danger: 'alert', neutral: 'information'} as const;
/** Below the header, where the toast covers neither the header's buttons nor a footer, and no keyboard covers it. */
const TOP_OFFSET = 64;

export function Toast({
  message,
  tone = 'success',
  action,
  onDismiss,
}: ToastOptions & {onDismiss(): void}): ReactElement {
  const {shadows} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View entering={FadeIn.duration(160)} style={[styles.container, {top: insets.top + TOP_OFFSET}]}>
      <View
        className="w-full max-w-md flex-row items-center rounded-row bg-toast"
        style={{boxShadow: shadows.floating}}>
        <Pressable
          role="alert"
          onPress={onDismiss}
          className="flex-1 flex-row items-center gap-2.5 py-2.5 pl-2.5 pr-4">
          <IconTile icon={ICONS[tone]} tone={tone} size="small" />
          <Text variant="detail" weight="600" tone="on-fill" className="shrink">
            {message}
          </Text>
        </Pressable>
        {action && (
          <Pressable
            role="button"
            className="min-h-11 min-w-11 justify-center pr-4 active:opacity-60"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}>
            <Text variant="detail" weight="800" tone="on-fill-muted">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'box-none'},
});
