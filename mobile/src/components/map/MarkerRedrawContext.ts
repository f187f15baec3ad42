import { createContext } from 'react';

/** Marker content calls this once its image is displayed, so the map takes a new snapshot. */
export const MarkerRedrawContext = createContext<(() => void) | undefined>(undefined);
