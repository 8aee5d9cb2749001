import {createContext, useCallback, useContext, useMemo} from 'react';
import {useDevice} from '../device/DeviceContext';
import {getFormatters, type Formatters} from '../utils/formatters';

const DEFAULT_CURRENCY = 'USD';

/** The ISO 4217 code of the active business, when there is one. */
export const CurrencyContext = createContext<string | null | undefined>(null);

/** Formats in the device's locale. currency defaults to that of the active business. */
export function useFormatters(currency?: string): Formatters {
  const device = useDevice();
  const businessCurrency = useContext(CurrencyContext);
  return useMemo(() => {
    const {languageTag, currencyCode} = device.getLocaleSettings();
    return getFormatters(languageTag, currency ?? businessCurrency ?? currencyCode ?? DEFAULT_CURRENCY);
  }, [device, currency, businessCurrency]);
}

/** For a component that shows amounts in several currencies. */
export function useCurrencyFormatters(): (currency: string) => Formatters {
  const device = useDevice();
  return useCallback(currency => getFormatters(device.getLocaleSettings().languageTag, currency), [device]);
}
