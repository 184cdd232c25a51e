const MIN_MAP_HEIGHT = 220;
const MAX_COLLAPSED_RATIO = 0.5;
const MAX_EXPANDED_RATIO = 0.62;

interface PanelMeasurements {
  /** The height that the map and the panel share. */
  frameHeight: number;
  /** The part of the map that lies under the status bar. */
  topInset: number;
  headerHeight: number;
  summaryHeight: number;
  detailsHeight: number;
}

/** Fits the panel to its content, within the limits that keep the map usable. */
export function getPanelHeights({
  frameHeight,
  topInset,
  headerHeight,
  summaryHeight,
  detailsHeight,
}: PanelMeasurements): { collapsedHeight: number; expandedHeight: number } {
  const expandedHeight = Math.min(
    headerHeight + summaryHeight + detailsHeight,
    frameHeight * MAX_EXPANDED_RATIO,
    Math.max(headerHeight, frameHeight - topInset - MIN_MAP_HEIGHT),
  );
  return {
    expandedHeight,
    collapsedHeight: Math.min(
      headerHeight + summaryHeight,
      frameHeight * MAX_COLLAPSED_RATIO,
      expandedHeight,
    ),
  };
}
