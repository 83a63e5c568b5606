import {colord} from 'colord';
import {range} from 'd3-array';
import {Hono} from 'hono';
import sharp from 'sharp';
import {COURT_LINES} from '../../src/components/charts/court';
import {diceFrom, type Dice} from '../feed/invented/dice';

const CREAM = '#f6ead8';
const INK = '#17110d';

const ball = (x: number, y: number, r: number) =>
  `<g transform="translate(${x} ${y}) scale(${r / 100}) rotate(${x % 60})" stroke="${INK}" stroke-width="5" fill="none"><circle r="100" fill="#ff7a33"/><path d="M-100 0H100M0-100V100M-70-71Q-15 0-70 71M70-71Q15 0 70 71"/></g>`;

/** Drawings on an 800 by 600 ground, with what matters kept to the middle square. */
const MOTIFS = {
  court: dice =>
    `<path d="${COURT_LINES}" transform="translate(${dice.between(280, 520)} 60) rotate(${dice.between(-35, 35)}) scale(19)" stroke="${CREAM}" stroke-width=".35" opacity=".75" fill="none"/>${ball(dice.between(250, 560), dice.between(330, 430), 78)}`,
  hoop: dice =>
    `<g stroke="${CREAM}" fill="none" stroke-linecap="round" stroke-linejoin="round"><path d="M190 90h420v260H190zM330 215h140v105H330z" stroke-width="10"/><path d="${range(
      5,
    )
      .map(
        i =>
          `M${325 + i * 37} 345L${382 + i * 18} 470M${475 - i * 37} 345L${418 - i * 18} 470`,
      )
      .join(
        '',
      )}" stroke-width="5"/><path d="M315 340h170" stroke="#ff7a33" stroke-width="16"/></g>${ball(dice.between(450, 570), dice.between(130, 220), 62)}`,
  rings: (dice, tint) =>
    range(7)
      .map(
        ring =>
          `<circle cx="400" cy="330" r="${520 - ring * 58}" fill="${ring % 2 ? tint : INK}" opacity=".4"/>`,
      )
      .join('') + ball(400, 330, dice.between(95, 120)),
  jersey: (dice, tint) =>
    `<path d="M300 90h45q55 90 110 0h45q0 130 55 150v280H245V240q55-20 55-150z" fill="${CREAM}" stroke="${tint}" stroke-width="12" stroke-linejoin="round"/><path d="M251 455h298M251 482h298" stroke="${tint}" stroke-width="12"/>${ball(400, 320, dice.between(55, 80))}`,
  sound: dice =>
    range(17)
      .map(
        bar =>
          `<path d="M${80 + bar * 40} 300v${dice.between(20, 150)}V${dice.between(150, 280)}" stroke="${CREAM}" stroke-width="16" stroke-linecap="round" opacity=".85"/>`,
      )
      .join('') + ball(400, 300, 96),
  film: dice =>
    `<rect x="170" y="140" width="460" height="300" rx="28" fill="${INK}" stroke="${CREAM}" stroke-width="10"/><path d="M360 225v130l115-65z" fill="${CREAM}"/><path d="M190 490h420" stroke="${CREAM}" stroke-width="10" stroke-linecap="round"/>${ball(dice.between(260, 540), 490, 28)}`,
} satisfies Record<string, (dice: Dice, tint: string) => string>;

export type Motif = keyof typeof MOTIFS;

export const artName = (motif: Motif, color: string, seed: number) =>
  `art-${motif}-${color.replace('#', '')}-${seed}.jpg`;

/** Draws the picture that a file name describes, in any folder. */
export const artRoutes = new Hono().get(
  '/media/:owner/:name{art-[a-z]+-[a-fA-F\\d]+-\\d+\\.jpg}',
  async c => {
    const [, motif, color, seed] = c.req.param('name').split(/[-.]/);
    const tint = colord(`#${color}`);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600"><linearGradient id="ground" x2="1" y2="1"><stop stop-color="${tint.darken(0.08).toHex()}"/><stop offset="1" stop-color="${tint.darken(0.38).toHex()}"/></linearGradient><rect width="800" height="600" fill="url(#ground)"/>${MOTIFS[motif as Motif](diceFrom(Number(seed) * 7919), tint.toHex())}</svg>`;
    const bytes = await sharp(Buffer.from(svg)).jpeg({quality: 85}).toBuffer();
    return c.body(new Uint8Array(bytes), 200, {
      'Content-Type': 'image/jpeg',
      'Cache-Control': 'max-age=86400',
    });
  },
);
