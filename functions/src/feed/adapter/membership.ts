import {z} from 'zod';
import {leagueScopedId} from '../../../../domain/ids';
import type {PlayerBio, SeasonTeam} from '../../../../domain/sports/models';
import {
  athleteShape,
  badgeOf,
  feedId,
  identityOf,
  optional,
  parseEach,
  parseWhole,
  teamShape,
  type Parsing,
} from './shapes';

const entriesShape = z
  .object({entries: z.array(z.object({team: teamShape})).default([])})
  .optional();

const standingsShape = z.object({
  standings: entriesShape,
  children: z
    .array(z.object({name: z.string(), standings: entriesShape}))
    .default([]),
});

export function parseMembers(json: unknown, leagueId: string): SeasonTeam[] {
  const {standings: ungrouped, children} = parseWhole(standingsShape, json);
  const members = [{name: null, standings: ungrouped}, ...children].flatMap(
    ({name, standings}) =>
      (standings?.entries ?? []).map(({team}) => ({
        ...badgeOf(leagueId, team),
        conference: /independent/i.test(name ?? '') ? null : name,
      })),
  );
  if (members.length === 0) {
    throw new Error('the standings list no team');
  }
  return members;
}

const CENTIMETRES_PER_INCH = 2.54;

const rosterEntryShape = athleteShape.extend({
  id: feedId,
  height: optional(z.number().positive()),
  dateOfBirth: optional(z.string().regex(/^\d{4}-\d\d-\d\d/)),
  college: optional(z.object({name: z.string()})),
});

export function parseRoster(json: unknown, parsing: Parsing): PlayerBio[] {
  const {athletes} = parseWhole(
    z.object({athletes: z.array(z.unknown())}),
    json,
  );
  return parseEach(rosterEntryShape, athletes, 'player', parsing).map(
    athlete => ({
      ...identityOf(athlete),
      id: leagueScopedId(parsing.leagueId, athlete.id),
      heightCm: athlete.height
        ? Math.round(athlete.height * CENTIMETRES_PER_INCH)
        : null,
      birthDate: athlete.dateOfBirth?.slice(0, 10) ?? null,
      college: athlete.college?.name ?? null,
    }),
  );
}
