import {createContext, useContext} from 'react';
import type {Business} from '../../services/generatedApi';

export const BusinessContext = createContext<Business | null>(null);

/** The active business, with the user's role in it. Switching business remounts every screen. */
export function useBusiness(): Business {
  const business = useContext(BusinessContext);
  if (business === null) throw new Error('useBusiness was called outside BusinessContext.Provider');
  return business;
}
