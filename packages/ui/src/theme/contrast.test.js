import { getTint } from './getTint';
import { darkTheme, lightTheme } from './themes';

const TEXT_CONTRAST = 4.5;
const CONTROL_CONTRAST = 3;
const CHANNEL_STEPS = ['00', '55', 'AA', 'FF'];
const COLOR_CUBE = CHANNEL_STEPS.flatMap((red) =>
  CHANNEL_STEPS.flatMap((green) => CHANNEL_STEPS.map((blue) => `#${red}${green}${blue}`)),
);

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'error', 'success'].flatMap((text) =>
    ['background', 'surface', 'surfaceRaised', 'surfaceVariant'].map((background) => [
      text,
      background,
    ]),
  ),
  ['onPrimary', 'primary'],
  ['primary', 'primaryContainer'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onAccent', 'accent'],
  ['onError', 'error'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const hasLowContrast = ({ text, background }) => getContrast(text, background) < TEXT_CONTRAST;

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (name, theme) => {
  const { colors, tones } = theme;

  test('text colours meet AA on their backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(([text, background]) =>
      hasLowContrast({ text: colors[text], background: colors[background] }),
    );
    expect(failingPairs).toEqual([]);
  });

  test('tones meet AA', () => {
    expect(Object.values(tones).filter(hasLowContrast)).toEqual([]);
  });

  test('the tint of any colour meets AA', () => {
    expect(COLOR_CUBE.filter((color) => hasLowContrast(getTint(color, theme)))).toEqual([]);
  });

  test('the label of a disabled button is legible', () => {
    const contrast = getContrast(colors.onSurfaceDisabled, colors.surfaceDisabled);
    expect(contrast).toBeGreaterThanOrEqual(CONTROL_CONTRAST);
  });

  test('field outlines meet AA for controls', () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(CONTROL_CONTRAST);
  });
});
