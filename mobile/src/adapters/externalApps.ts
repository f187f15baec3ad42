import type { Coordinates, TravelMode } from '@wayfinch/common';

export interface SharedText {
  title: string;
  message: string;
}

export interface DirectionsRequest {
  /** Defaults to the position of the device. */
  origin?: Coordinates;
  destination: Coordinates;
  /** Defaults to the preference in the map app. */
  travelMode?: TravelMode;
}

export interface ExternalApps {
  /** Opens the system share sheet. Also resolves when the user dismisses it. */
  shareText: (content: SharedText) => Promise<void>;
  openDirections: (request: DirectionsRequest) => Promise<void>;
}
