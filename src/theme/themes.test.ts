import {darkTheme, lightTheme} from './themes';

const TINT_OPACITY = 0.11;

function parseColor(hexColor: string) {
  return [1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
}

function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string, tintOpacity = 0) {
  const text = parseColor(foreground);
  const surface = parseColor(background).map(
    (channel, index) => channel * (1 - tintOpacity) + text[index] * tintOpacity,
  );
  const luminances = [getLuminance(text), getLuminance(surface)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('%s theme', (_, colors) => {
  describe.each(['background', 'card'] as const)('on %s', surface => {
    test.each(['text', 'textSecondary'] as const)('%s has a contrast of 4.5', name => {
      expect(getContrast(colors[name], colors[surface])).toBeGreaterThanOrEqual(4.5);
    });

    test.each(['accent', 'ok', 'low', 'out', 'neutral'] as const)(
      '%s has a contrast of 4.5 on its tint',
      tone => {
        expect(getContrast(colors[tone], colors[surface], TINT_OPACITY)).toBeGreaterThanOrEqual(
          4.5,
        );
      },
    );
  });

  test.each(['low', 'accent', 'text'] as const)('%s has a contrast of 4.5 on a warning', name => {
    expect(getContrast(colors[name], colors.lowSurface)).toBeGreaterThanOrEqual(4.5);
  });

  test("the header's subtitle has a contrast of 4.5", () => {
    expect(getContrast(colors.onPrimarySecondary, colors.header)).toBeGreaterThanOrEqual(4.5);
  });
});
