import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ON_SOLID, PALETTES, solidFill } from '../../theme/colors.js';

/** WCAG 2's relative luminance. */
function luminance(colour) {
  const [red, green, blue] = colour
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairsOf = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test('contrast is measured as WCAG does', () => {
  assert.deepEqual(
    ['#000000', '#767676'].map((ink) => contrast(ink, '#FFFFFF').toFixed(2)),
    ['21.00', '4.54'],
  );
});

for (const [mode, palette] of Object.entries(PALETTES)) {
  const { page, cardLow, card, cardHigh, text, secondary, primary } = palette;
  const surfaces = [page, cardLow, card, cardHigh];
  const inks = Object.values(palette.accents).map(({ ink }) => ink);
  const tints = Object.values(palette.accents).map(({ tint }) => tint);

  test(`${mode}: text keeps 4.5:1 on every ground`, () => {
    const pairs = [
      ...pairsOf([text, secondary, primary], [...surfaces, ...tints, palette.chosen]),
      ...pairsOf(inks, surfaces),
      ...inks.map((ink, index) => [ink, tints[index]]),
      ...pairsOf([ON_SOLID], Object.keys(palette.accents).map(solidFill)),
      [palette.onPrimary, primary],
      [palette.onPrimaryContainer, palette.primaryContainer],
      [palette.onChosen, palette.chosen],
    ];
    assert.deepEqual(
      pairs.filter((pair) => contrast(...pair) < 4.5),
      [],
    );
  });

  test(`${mode}: a control's outline keeps 3:1`, () => {
    assert.deepEqual(
      surfaces.filter((ground) => contrast(palette.outline, ground) < 3),
      [],
    );
  });
}
