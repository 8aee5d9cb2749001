import type {PropsWithChildren, ReactElement} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {ThemeContext} from './ThemeContext';
import {THEMES, type ColorScheme} from './themes';
import {ThemeScope} from './ThemeScope';

export type ThemePreference = 'system' | ColorScheme;

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{preference: ThemePreference}>): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[preference === 'system' ? systemColorScheme : preference]}>
      {/* The header behind the status bar is dark in both schemes. */}
      <StatusBar barStyle="light-content" />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
