import type {FeedAthlete, FeedTeam} from '../format';
import type {Dice} from './dice';
import {COLLEGE_TEAMS, FIRST_NAMES, LAST_NAMES, type TeamSketch} from './names';

/** How often she does each thing, relative to her teammates; `threes` is a share of her shots. */
type Habits = Record<
  'shots' | 'threes' | 'boards' | 'passes' | 'steals' | 'blocks',
  number
>;

// prettier-ignore
const ROLES: {position: string; inches: number; habits: Habits}[] = [
  {position: 'G', inches: 68, habits: {shots: 1.0, threes: 0.38, boards: 0.55, passes: 2.6, steals: 1.3, blocks: 0.25}},
  {position: 'G', inches: 71, habits: {shots: 1.15, threes: 0.52, boards: 0.65, passes: 1.2, steals: 1.1, blocks: 0.4}},
  {position: 'F', inches: 73, habits: {shots: 0.95, threes: 0.42, boards: 0.95, passes: 0.8, steals: 1.1, blocks: 0.8}},
  {position: 'F', inches: 75, habits: {shots: 1.05, threes: 0.2, boards: 1.5, passes: 0.7, steals: 0.9, blocks: 1.4}},
  {position: 'C', inches: 77, habits: {shots: 0.95, threes: 0.05, boards: 1.9, passes: 0.55, steals: 0.7, blocks: 2.5}},
];

const MINUTES_BY_DEPTH = [32, 31, 29, 30, 27, 13, 12, 10, 9, 7, 1.5, 1];

export interface Baller {
  athlete: FeedAthlete;
  habits: Habits;
  minutes: number;
  /** Added to her chance of making a shot. */
  touch: number;
}

export interface Club {
  team: FeedTeam;
  conference: string;
  arena: string;
  /** Starters first. */
  roster: Baller[];
}

export function inventClubs(
  dice: Dice,
  sketches: Record<string, TeamSketch[]>,
  {isCollege, year}: {isCollege: boolean; year: number},
): Club[] {
  const colleges = Object.values(COLLEGE_TEAMS).flat();
  let serial = Math.floor(dice.between(0, 2000));

  function inventBaller(
    minutes: number,
    depth: number,
    strength: number,
  ): Baller {
    const role = ROLES[depth % ROLES.length]!;
    const talent = dice.around(depth < ROLES.length ? 0.3 : -0.6, 0.85);
    const vary = (habit: number) => habit * Math.exp(dice.around(0, 0.22));
    const {shots, threes, boards, passes, steals, blocks} = role.habits;
    const age = isCollege ? dice.between(19, 23) : dice.between(23, 35);
    serial += 1;
    // Steps that share no factor with the lists' lengths, so names repeat as late as they can.
    const first =
      FIRST_NAMES[(serial * 7 + Math.floor(serial / 192)) % FIRST_NAMES.length];
    const last = LAST_NAMES[(serial * 11) % LAST_NAMES.length];
    return {
      minutes,
      touch: strength + talent * 0.025,
      habits: {
        shots: shots * Math.exp(talent * 0.24),
        threes: Math.min(0.8, vary(threes)),
        boards: vary(boards),
        passes: vary(passes),
        steals: vary(steals),
        blocks: vary(blocks),
      },
      athlete: {
        id: String(10000 + serial),
        displayName: `${first} ${last}`,
        jersey: String(((depth * 7) % 12) * 3 + Math.floor(dice.between(0, 3))),
        position: {abbreviation: role.position},
        height: Math.round(dice.around(role.inches, 1.2)),
        dateOfBirth: new Date(
          Date.UTC(year, 0, -Math.round(age * 365)),
        ).toISOString(),
        ...(!isCollege && {college: {name: dice.pick(colleges)[0]}}),
      },
    };
  }

  return Object.entries(sketches)
    .flatMap(([conference, teams]) =>
      teams.map(sketch => ({conference, sketch})),
    )
    .map(
      (
        {conference, sketch: [place, nickname, abbreviation, color, arena]},
        index,
      ) => {
        const strength = dice.around(isCollege ? -0.03 : 0, 0.016);
        return {
          conference,
          arena,
          team: {
            id: String(index + 1),
            displayName: `${place} ${nickname}`,
            shortDisplayName: isCollege ? place : nickname,
            abbreviation,
            color,
          },
          roster: MINUTES_BY_DEPTH.map((minutes, depth) =>
            inventBaller(minutes, depth, strength),
          ),
        };
      },
    );
}
