import {COURT, type ZoneId} from '../../../domain/stats/shots';

/** A half court as SVG paths, in feet from the basket. */
const {
  halfWidth,
  baseline,
  rimReach,
  laneHalfWidth,
  freeThrowLine,
  arc,
  cornerDepth,
  topHalfAngle,
} = COURT;

export const COURT_DEPTH = 33;

const cornerX = Math.sqrt(arc ** 2 - cornerDepth ** 2);
const topX = arc * Math.sin(topHalfAngle);
const topY = arc * Math.cos(topHalfAngle);
const farX = COURT_DEPTH * Math.tan(topHalfAngle);

const arcTo = (x: number, y: number, side = 1) =>
  `A${arc} ${arc} 0 0 ${side > 0 ? 0 : 1} ${x} ${y}`;
const circle = (y: number, r: number) =>
  `M${-r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const corner = (side: number) =>
  `M${side * cornerX} ${baseline}H${side * halfWidth}V${cornerDepth}H${side * cornerX}Z`;
const wing = (side: number) =>
  `M${side * topX} ${topY}${arcTo(side * cornerX, cornerDepth, side)}H${side * halfWidth}V${COURT_DEPTH}H${side * farX}Z`;
const insideArc = `M${-cornerX} ${baseline}V${cornerDepth}${arcTo(cornerX, cornerDepth)}V${baseline}`;
const lane = `M${-laneHalfWidth} ${baseline}V${freeThrowLine}H${laneHalfWidth}V${baseline}`;

/** In drawing order: the lane and the rim lie on top of the mid-range. */
export const ZONE_SHAPES: {
  id: ZoneId;
  path: string;
  label: [number, number];
}[] = [
  {id: 'midRange', path: insideArc, label: [0, 17.6]},
  {id: 'paint', path: lane, label: [0, 9]},
  {id: 'rim', path: circle(0, rimReach), label: [0, 0]},
  {id: 'leftCorner', path: corner(-1), label: [-22.7, 2]},
  {id: 'rightCorner', path: corner(1), label: [22.7, 2]},
  {id: 'leftWing', path: wing(-1), label: [-18, 24]},
  {id: 'rightWing', path: wing(1), label: [18, 24]},
  {
    id: 'top',
    path: `M${-topX} ${topY}${arcTo(topX, topY)}L${farX} ${COURT_DEPTH}H${-farX}Z`,
    label: [0, 27.4],
  },
];

export const COURT_LINES =
  insideArc + lane + circle(freeThrowLine, 6) + circle(0, 0.75);
export const CENTRE_LINES = `M${-2 * halfWidth} 41.75H${2 * halfWidth}${circle(41.75, 6)}`;
