import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import {MAX_COMPACT_FONT_SCALE} from '../theme/typography';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface FloatingActionButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** Pass it as Screen's floatingAction, which positions it and pads the content. */
export function FloatingActionButton({icon, label, onPress}: FloatingActionButtonProps): ReactElement {
  const {shadows} = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={{boxShadow: shadows.floating}}
      className="h-14 flex-row items-center gap-2 rounded-full bg-primary-fill pl-5 pr-6 active:bg-accent">
      <Icon name={icon} size={22} tone="on-fill" />
      <Text variant="button" tone="on-fill" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}
