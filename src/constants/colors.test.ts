import { DARK_PALETTE, LIGHT_PALETTE, TONES } from './colors';

const TEXT_BACKGROUNDS = {
  onSurface: ['background', 'surface', 'surfaceRaised', 'selectedRow', 'balanceColumn'],
  onSurfaceVariant: ['background', 'surface', 'selectedRow', 'pendingRow'],
  onPendingRow: ['pendingRow', 'selectedRow', 'surface'],
  primary: ['background', 'surface'],
  success: ['surface', 'selectedRow'],
  error: ['background', 'surface', 'selectedRow', 'balanceColumn'],
  accent: ['hero', 'inverseSurface'],
  onHeroVariant: ['hero'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onError: ['error'],
  onInverseSurface: ['inverseSurface'],
};

const COLOR_PAIRS = [
  ...Object.values(TONES),
  ...Object.entries(TEXT_BACKGROUNDS).flatMap(([foreground, backgrounds]) =>
    backgrounds.map(background => ({ foreground, background })),
  ),
];

/** The WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('text in the %s theme has a contrast of at least 4.5', (_name, palette) => {
  const failingPairs = COLOR_PAIRS.filter(
    ({ foreground, background }) =>
      calculateContrast(palette[foreground], palette[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
