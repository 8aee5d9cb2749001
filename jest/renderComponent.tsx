import {render, type RenderResult} from '@testing-library/react-native';
import type {PropsWithChildren, ReactElement} from 'react';
import {createStubDevice} from '../dev/device/createStubDevice';
import {OverlayProvider} from '../src/components/overlay/OverlayProvider';
import {DeviceContext} from '../src/device/DeviceContext';
import {CurrencyContext} from '../src/hooks/useFormatters';

/** Renders with the providers that src/components needs, without the store or the navigators. */
export function renderComponent(element: ReactElement): RenderResult {
  const device = createStubDevice();
  function Providers({children}: PropsWithChildren): ReactElement {
    return (
      <DeviceContext value={device}>
        <CurrencyContext value="GBP">
          <OverlayProvider>{children}</OverlayProvider>
        </CurrencyContext>
      </DeviceContext>
    );
  }
  return render(element, {wrapper: Providers});
}
