import { describe, expect, it } from 'vitest';

import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;

/** Implements WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function expectTextContrast(textColor: string, backgrounds: string[]) {
  for (const background of backgrounds) {
    expect(
      getContrast(textColor, background),
      `${textColor} on ${background}`,
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  }
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('text contrast of the %s palette', (_colorScheme, { colors, tones }) => {
  const surfaces = [colors.page, colors.surface, colors.mutedSurface];

  it.each(['title', 'text', 'mutedText', 'softText'])('is at least 4.5 for %s', (token) => {
    expectTextContrast(colors[token], [...surfaces, colors.selectedSurface]);
  });

  it.each(Object.entries(tones))('is at least 4.5 for the %s tone', (_name, tone) => {
    expectTextContrast(tone.text, [...surfaces, tone.background]);
    expectTextContrast(tone.onSolid, [tone.solid]);
  });
});
