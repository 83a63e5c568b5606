import {z} from 'zod';
import {idField} from '../fields';
import type {Counts} from './counts';
import type {TableKey} from './seasonTable';
import {PHASES} from './teamLog';

interface CardPlayer {
  id: string;
  name: string;
  photoUrl: string | null;
  color: string | null;
}

export interface ComparisonCard extends TableKey {
  kind: 'comparison';
  first: CardPlayer;
  second: CardPlayer;
  score: number | null;
}

export interface LineCard {
  kind: 'line';
  player: CardPlayer;
  counts: Counts;
}

export type StatCard = ComparisonCard | LineCard;

/** A fan only names what to share; the server fills in the numbers. */
export const comparisonRequest = z
  .object({
    kind: z.literal('comparison'),
    season: z.string().regex(/^\d{4}$/),
    phase: z.enum(PHASES),
    firstId: idField,
    secondId: idField,
  })
  .refine(
    card => card.firstId !== card.secondId,
    'Pick two different players.',
  );

export const cardRequest = z.discriminatedUnion('kind', [
  comparisonRequest,
  z.object({kind: z.literal('line'), playerId: idField}),
]);

export type ComparisonRequest = z.infer<typeof comparisonRequest>;
export type CardRequest = z.infer<typeof cardRequest>;

export const cardInWords = (card: StatCard) =>
  card.kind === 'line'
    ? `${card.player.name}: ${card.counts.pts} PTS, ${card.counts.reb} REB, ${card.counts.ast} AST`
    : `${card.first.name} and ${card.second.name} compared`;
