import { palettes, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: [ColorName, ColorName[]][] = [
  ['text', ['background', 'card', 'fill', 'raisedFill', 'destructiveTint']],
  ['secondaryText', ['background', 'card', 'fill']],
  ['onPrimary', ['primary']],
  ['onRecord', ['destructive']],
  ['destructiveText', ['background', 'card']],
  ['recordingText', ['card', 'recordingTint']],
  ['exemplarText', ['card', 'exemplarTint']],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('in the %s scheme', scheme => {
  const colors = palettes[scheme];

  test.each(
    TEXT_PAIRS.flatMap(([text, surfaces]) =>
      surfaces.map(surface => [text, surface]),
    ),
  )('%s is legible on %s', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(['secondaryText', 'recordingText', 'exemplarText'] as const)(
    '%s is legible on a panel',
    text => {
      expect(
        getContrast(palettes.panel[text], colors.panel),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
