import {colord} from 'colord';
import {z} from 'zod';
import {leagueScopedId} from '../../../../domain/ids';
import type {PlayerIdentity, TeamBadge} from '../../../../domain/sports/models';

export interface Parsing {
  leagueId: string;
  warn(message: string): void;
}

/** A detail that the app can do without, so a bad one is dropped. */
export const optional = <Shape extends z.ZodType>(shape: Shape) =>
  shape.optional().catch(undefined);

/** News sends ids as numbers, the rest as strings. */
export const feedId = z.union([
  z.string().regex(/^-?[a-z\d]{1,40}$/i),
  z.int().transform(String),
]);

export const instant = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT/)
  .transform(Date.parse)
  .pipe(z.number());

export const webAddress = z.url({protocol: /^https?$/});

export const wholeNumber = z
  .union([z.int().min(0), z.string().regex(/^\d{1,4}$/)])
  .transform(Number);

const describe = ({issues: [issue]}: z.ZodError) =>
  `${issue?.path.join('.') || 'the response'}: ${issue?.message}`;

export function parseWhole<T>(shape: z.ZodType<T>, json: unknown): T {
  const {data, error} = shape.safeParse(json);
  if (error) {
    throw new Error(`malformed at ${describe(error)}`);
  }
  return data;
}

/** One bad entry is logged and never stops the rest. */
export function parseEach<T>(
  shape: z.ZodType<T>,
  entries: readonly unknown[],
  noun: string,
  {leagueId, warn}: Parsing,
): T[] {
  return entries.flatMap(entry => {
    const {data, error} = shape.safeParse(entry);
    if (error) {
      const id = z.object({id: feedId}).safeParse(entry).data?.id ?? 'unknown';
      warn(
        `Skipped ${noun} ${leagueScopedId(leagueId, id)}: malformed at ${describe(error)}`,
      );
    }
    return error ? [] : [data];
  });
}

const color = optional(
  z
    .string()
    .regex(/^[\da-f]{6}$/i)
    .transform(hex => `#${hex.toLowerCase()}`),
);

export const teamShape = z.object({
  id: feedId,
  displayName: z.string().trim().min(1),
  shortDisplayName: optional(z.string().min(1)),
  abbreviation: optional(z.string().min(1)),
  color,
  alternateColor: color,
  logo: optional(webAddress),
  logos: optional(z.array(z.object({href: webAddress}))),
});

const hasHue = (hex: string | undefined) => hex && colord(hex).toHsl().s > 15;

export function badgeOf(
  leagueId: string,
  team: z.infer<typeof teamShape>,
): TeamBadge {
  // A national team's name comes twice: "Brazil Brazil".
  const name = team.displayName.replace(/^(.+) \1$/i, '$1');
  return {
    id: leagueScopedId(leagueId, team.id),
    name,
    shortName: team.shortDisplayName ?? name,
    abbreviation: team.abbreviation ?? name.slice(0, 3).toUpperCase(),
    color: [team.color, team.alternateColor].find(hasHue) ?? team.color ?? null,
    logoUrl: team.logo ?? team.logos?.[0]?.href ?? null,
  };
}

export const athleteShape = z.object({
  id: optional(feedId),
  displayName: optional(z.string().trim().min(1)),
  shortName: optional(z.string().trim().min(1)),
  jersey: optional(z.string().min(1)),
  headshot: optional(z.object({href: webAddress})),
  // The feed also says "ATH" and "NA" when it does not know.
  position: optional(
    z.object({abbreviation: z.string().regex(/^[PS]?[GFC]\b/)}),
  ),
});

export const identityOf = (
  athlete: z.infer<typeof athleteShape>,
): PlayerIdentity => ({
  name: athlete.displayName ?? athlete.shortName ?? 'Unnamed player',
  position: athlete.position?.abbreviation ?? '',
  jersey: athlete.jersey ?? null,
  photoUrl: athlete.headshot?.href ?? null,
});
