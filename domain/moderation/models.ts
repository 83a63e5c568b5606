import {groups, min, sort} from 'd3-array';
import {z} from 'zod';
import {idField} from '../fields';
import type {Millis} from '../time';

export const targetField = z.discriminatedUnion('targetType', [
  z.object({targetType: z.enum(['post', 'comment']), targetId: idField}),
  z.object({
    targetType: z.literal('message'),
    targetId: idField,
    gameId: idField,
  }),
]);

export type Target = z.infer<typeof targetField>;

/** What was reported, as it stood then. */
export interface ReportedCopy {
  authorId: string | null;
  text: string;
  imageUrls: string[];
}

export type Report = Target & {
  id: string;
  reporterId: string | null;
  reason: string;
  status: 'open' | 'actioned' | 'dismissed';
  copy: ReportedCopy;
  createdAt: Millis;
};

export interface LogEntry {
  id: string;
  moderatorId: string;
  /** In words, and never with a handle, which must not outlive its account. */
  action: string;
  subjectId: string | null;
  at: Millis;
}

export const REPORT_REASONS = [
  'Harassment or hate',
  'Sexual content',
  'Spam or a scam',
  'Something else',
];

export const MUTE_MINUTES = {'10 minutes': 10, '1 hour': 60, '1 day': 1440};

/** One case for each reported thing: the most reported first, then the longest waiting. */
export function casesOf(reports: readonly Report[]) {
  const cases = groups(reports, one => `${one.targetType} ${one.targetId}`).map(
    ([key, all]) => ({
      key,
      reports: all,
      latest: sort(all, one => -one.createdAt)[0]!,
    }),
  );
  return sort(
    cases,
    one => -one.reports.length,
    one => min(one.reports, report => report.createdAt),
  );
}

export type Case = ReturnType<typeof casesOf>[number];
