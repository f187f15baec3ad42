import type { Coordinates } from '@wayfinch/common';
import type { ReactElement } from 'react';

/** In points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/**
 * The map moves when the camera's value changes, and otherwise stays where the user left it.
 * Change `requestId` to return to an unchanged target. Zoom levels are for 256-point tiles.
 */
export type MapCamera = { padding?: Partial<MapPadding>; requestId?: number } & (
  { type: 'fit'; points: Coordinates[] } | { type: 'center'; center: Coordinates; zoom: number }
);

/** `west` is greater than `east` when the bounds cross the antimeridian. */
export interface MapBounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export interface MapViewport {
  /** The center of the area inside the camera's padding. */
  center: Coordinates;
  zoom: number;
  /** The whole view, padding included. */
  bounds: MapBounds;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Centered on `coordinates`. */
  content: ReactElement;
  /** Must change whenever `content` looks different: the phone draws markers from a snapshot. */
  contentKey?: string;
  /** Read by screen readers. */
  label: string;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapPolyline {
  id: string;
  points: Coordinates[];
  color: string;
  width: number;
  isDashed?: boolean;
}

/** Replaces the online base map. */
export type OfflineBaseLayer =
  | { type: 'plain' }
  | {
      type: 'tiles';
      urlTemplate: string;
      /** A `file://` directory that holds the tiles as `{z}/{x}/{y}`. */
      cacheDirectoryUri: string;
      maxZoom: number;
    };

export interface MapViewProps {
  /** Read by screen readers. */
  label: string;
  camera: MapCamera;
  markers?: MapMarker[];
  /** Later polylines are drawn above earlier ones. */
  polylines?: MapPolyline[];
  userLocation?: Coordinates | null;
  /** False inside a list: the map neither pans nor zooms. Defaults to true. */
  isInteractive?: boolean;
  offlineBaseLayer?: OfflineBaseLayer;
  /** Called once the map is laid out, and after each movement ends. */
  onViewportChange?: (viewport: MapViewport) => void;
  onPress?: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
}
