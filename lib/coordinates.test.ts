import { expect, it } from 'vitest';

import { parseCoordinates } from './coordinates';

it.each(['37.6, 32.81', '37.6,32.81', '37,6 32,81', ' (37,6, 32,81) ', '37.6°; 32.81°'])(
  'parses %j',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 37.6, lng: 32.81 });
  },
);

it.each(['', '37,6', 'Konya', '97.6, 32.81'])('returns null for %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
