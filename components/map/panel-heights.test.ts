import { expect, it } from 'vitest';

import { getPanelHeights } from './panel-heights';

const CONTENT = { topInset: 24, headerHeight: 88, summaryHeight: 120, detailsHeight: 100 };

it.each([400, 500, 580])('leaves the map 220 points of frameHeight %i', (frameHeight) => {
  const heights = getPanelHeights({ ...CONTENT, frameHeight, summaryHeight: 900 });

  expect(frameHeight - CONTENT.topInset - heights.expandedHeight).toBeGreaterThanOrEqual(220);
  expect(heights.collapsedHeight).toBeLessThanOrEqual(heights.expandedHeight);
});

it('is no taller than its content', () => {
  expect(getPanelHeights({ ...CONTENT, frameHeight: 780 })).toEqual({
    collapsedHeight: 208,
    expandedHeight: 308,
  });
});
