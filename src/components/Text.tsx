import {createContext, useContext, type ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import type {ColorName} from '../theme/themes';
import {MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant} from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  weight?: '500' | '600' | '700' | '800';
}

const IsNestedContext = createContext(false);

/** Defaults to the body variant and foreground tone. A nested Text inherits the props that it omits. */
export function Text({variant, tone, weight, style, children, ...props}: TextProps): ReactElement {
  const {colors} = useTheme();
  const isNested = useContext(IsNestedContext);
  const textStyle = {
    ...(!isNested && {...TYPOGRAPHY[variant ?? 'body'], color: colors.foreground}),
    ...(isNested && variant && TYPOGRAPHY[variant]),
    ...(tone && {color: colors[tone]}),
    ...(weight && {fontWeight: weight}),
  };
  return (
    <IsNestedContext value>
      <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...props}>
        {children}
      </NativeText>
    </IsNestedContext>
  );
}
