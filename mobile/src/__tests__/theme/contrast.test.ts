import { CATEGORY_COLORS, COLORS, LEAD_GROUND, LEAD_RING_OPACITY } from '@/theme/palette';
import { TINTS } from '@/theme/themes';

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string): number {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['page', 'field', 'card'] as const;
const INKS = ['text', 'secondary', 'action', 'danger', 'warning', 'success'] as const;

test('the formula agrees with the reference values of WCAG', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  const colors: Record<string, string> = COLORS[scheme];
  const below = (least: number, pairs: string[][]) =>
    pairs.filter(([ink, ground]) => !(contrast(colors[ink], colors[ground]) >= least));

  test('keeps all text at 4.5:1 on every ground that it can have', () => {
    const pairs = [
      ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
      ...Object.entries(TINTS).flatMap(([tone, tint]) =>
        [tone, 'text', 'secondary'].map((ink) => [ink, tint])
      ),
      ['onAction', 'action'],
      ['onDanger', 'danger'],
    ];
    expect(below(4.5, pairs)).toEqual([]);
  });

  test('keeps the lead card’s text at 4.5:1, even over its innermost ring', () => {
    const share = 1 - (1 - LEAD_RING_OPACITY) ** 3;
    const channel = (hex: string, at: number) => parseInt(hex.slice(at, at + 2), 16);
    const ring = [1, 3, 5]
      .map(
        (at) =>
          channel(COLORS.dark.action, at) * share + channel(LEAD_GROUND[scheme], at) * (1 - share)
      )
      .map((value) => Math.round(value).toString(16).padStart(2, '0'));
    for (const ground of [LEAD_GROUND[scheme], `#${ring.join('')}`]) {
      for (const ink of [COLORS.dark.text, COLORS.dark.secondary]) {
        expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
      }
    }
    expect(contrast(COLORS.dark.action, LEAD_GROUND[scheme])).toBeGreaterThanOrEqual(4.5);
  });

  test('keeps the edges of controls at 3:1', () => {
    const edges = GROUNDS.map((ground) => ['outline', ground]);
    expect(below(3, edges)).toEqual([]);
  });

  test('keeps every category pill at 4.5:1', () => {
    const faint = Object.entries(CATEGORY_COLORS).filter(
      ([, fill]) => !(contrast(colors.onAction, fill[scheme]) >= 4.5)
    );
    expect(faint).toEqual([]);
  });
});
