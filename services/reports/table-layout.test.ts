import { expect, it } from 'vitest';

import { estimateRowHeight } from './table-layout';

it('estimates a taller row for a name in uppercase', () => {
  const name = 'Çumra Tarımsal Kalkınma Kooperatifi';
  const layout = { isLandscape: false, columnWidths: [190] };

  expect(estimateRowHeight([name.toUpperCase()], layout)).toBeGreaterThan(
    estimateRowHeight([name], layout),
  );
});
