import {render, screen} from '@testing-library/react-native';
import {execFileSync} from 'node:child_process';
import {Card} from '../components/Card';
import {BottomSheet} from '../components/overlay/BottomSheet';
import {OverlayProvider} from '../components/overlay/OverlayProvider';
import {ThemeProvider, type ThemePreference} from './ThemeProvider';
import {THEMES} from './themes';

// Under Jest, NativeWind loads no CSS and registers no components. This does both, as Metro does for iOS.
beforeAll(() => {
  const css = execFileSync('npx', ['tailwindcss', '-i', 'global.css'], {
    env: {...process.env, NATIVEWIND_OS: 'ios'},
    stdio: 'pipe',
  });
  const {cssToReactNativeRuntime} = require('react-native-css-interop/dist/css-to-rn');
  const {cssToReactNativeRuntimeOptions} = require('nativewind/dist/metro/common');
  require('react-native-css-interop/dist/runtime/components');
  require('react-native-css-interop/dist/runtime/native/styles').injectData(
    cssToReactNativeRuntime(css, {...cssToReactNativeRuntimeOptions, inlineRem: 16}),
  );
});

function CardInSheet({preference}: {preference: ThemePreference}) {
  return (
    <ThemeProvider preference={preference}>
      <OverlayProvider>
        <BottomSheet visible title="Sheet" onClose={jest.fn()}>
          <Card testID="card">{null}</Card>
        </BottomSheet>
      </OverlayProvider>
    </ThemeProvider>
  );
}

it('resolves colour classes inside a modal', () => {
  render(<CardInSheet preference="light" />);

  expect(screen.getByTestId('card')).toHaveStyle({borderColor: THEMES.light.colors.border});
});

it('updates colour classes when the preference changes', () => {
  render(<CardInSheet preference="light" />);

  screen.rerender(<CardInSheet preference="dark" />);

  expect(screen.getByTestId('card')).toHaveStyle({backgroundColor: THEMES.dark.colors.surface});
});
