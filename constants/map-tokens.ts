import type { Bounds, ParcelJobState } from '@windrow/domain';

// Map colours lie on satellite imagery, so they are the same in light and dark mode.
export const PARCEL_COLORS: Record<ParcelJobState, string> = {
  none: '#FFFFFF',
  planned: '#FBBF24',
  in_progress: '#60A5FA',
  done: '#4ADE80',
};

export const MAP_COLORS = {
  draft: '#FB923C',
  vertex: '#FFFFFF',
  label: '#0F172A',
  ownPosition: '#2563EB',
  backdrop: '#4F6B3F',
} as const;

/** The alpha suffix of a polygon's fill colour. */
export const FILL_ALPHA_HEX = '66';

/** Türkiye, shown until the group has a parcel. */
export const DEFAULT_MAP_BOUNDS: Bounds = { west: 26, south: 36, east: 45, north: 42 };

export const SELECTED_STROKE_WIDTH = 5;
