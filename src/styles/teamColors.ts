import {colord, extend} from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';
import {memoize} from 'es-toolkit';
import {colors} from './tokens';

extend([a11y, mix]);

function untilReadable(color: string, against: string, step: number): string {
  let shade = colord(color);
  while (!shade.isReadable(against)) {
    shade = shade.lighten(step);
  }
  return shade.toHex();
}

/** A team's colour in the strengths that the app draws it. */
export const paletteOf = memoize((color: string | null | undefined) => {
  const bright = untilReadable(color ?? colors.muted, colors.raised, 0.03);
  const over = (ground: string, share: number) =>
    colord(ground).mix(bright, share).toHex();
  return {
    /** Reads as text on any of the app's grounds. */
    bright,
    /** White text reads on it. */
    deep: untilReadable(over(colors.page, 0.6), colors.primary, -0.03),
    wash: over(colors.page, 0.2),
  };
});

/** Two teams' colours for one chart. The first turns grey if the two are too close to tell apart. */
export function rivalColors(first: string | null, second: string | null) {
  const [a, b] = [paletteOf(first).bright, paletteOf(second).bright];
  const apart = Math.abs(colord(a).hue() - colord(b).hue());
  return [Math.min(apart, 360 - apart) < 25 ? colors.body : a, b] as const;
}

export const faded = (color: string, opacity: number) =>
  colord(color).alpha(opacity).toRgbString();

/** A steady colour for something that has none of its own. */
export function colorFor(name: string): string {
  const hue = [...name].reduce(
    (total, letter) => (total * 31 + letter.charCodeAt(0)) % 360,
    0,
  );
  return colord({h: hue, s: 60, l: 55}).toHex();
}
