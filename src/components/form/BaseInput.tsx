import type {ReactElement, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useTheme} from '../../theme/ThemeContext';
import {INPUT_TYPOGRAPHY, MAX_FONT_SCALE} from '../../theme/typography';

/** A TextInput with the theme's type and colours. Its parent draws the border and the focus state. */
export function BaseInput({style, ...props}: TextInputProps & {ref?: Ref<TextInput>}): ReactElement {
  const {colors, colorScheme} = useTheme();
  const inputStyle = {
    ...INPUT_TYPOGRAPHY,
    color: colors.foreground,
    outlineStyle: 'solid',
    outlineWidth: 0,
  } as const;
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[inputStyle, style]}
      {...props}
    />
  );
}
