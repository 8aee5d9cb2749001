import {createContext} from 'react';

/** The height at the bottom of a scrolling view that the home indicator or a floating button covers. */
export const ContentInsetContext = createContext(0);
