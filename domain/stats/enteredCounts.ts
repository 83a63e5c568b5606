import {z} from 'zod';

const MOST_MINUTES = 70;
const MOST_OF_ANYTHING = 150;

const typed = z
  .union([z.string(), z.number()])
  .transform(value => String(value).trim());

/** A blank counts as none. */
const count = typed
  .pipe(z.string().regex(/^\d*$/, 'Use a whole number.'))
  .transform(Number)
  .pipe(z.number().max(MOST_OF_ANYTHING, 'That is too many.'));

const minutes = typed
  .pipe(
    z
      .string()
      .regex(/^\d+(:[0-5]\d|[.,]\d+)?$/, 'Type minutes as 32 or 32:30.'),
  )
  .transform(text => {
    const [whole = 0, seconds = 0] = text
      .replace(',', '.')
      .split(':')
      .map(Number);
    return whole + seconds / 60;
  })
  .pipe(
    z.number().max(MOST_MINUTES, `Nobody plays over ${MOST_MINUTES} minutes.`),
  );

const MORE_MAKES = 'More makes than attempts.';

/** A stat line as a moderator types it. It must add up. */
export const enteredCounts = z
  .object({
    minutes,
    pts: count,
    oreb: count,
    dreb: count,
    ast: count,
    stl: count,
    blk: count,
    tov: count,
    pf: count,
    fgm: count,
    fga: count,
    tpm: count,
    tpa: count,
    ftm: count,
    fta: count,
  })
  .transform(c => ({...c, reb: c.oreb + c.dreb}))
  .superRefine((c, context) => {
    const points = 2 * c.fgm + c.tpm + c.ftm;
    const checks = [
      ['fgm', c.fgm > c.fga, MORE_MAKES],
      ['tpm', c.tpm > c.tpa, MORE_MAKES],
      ['ftm', c.ftm > c.fta, MORE_MAKES],
      ['tpm', c.tpm > c.fgm, 'Threes count as field goals too.'],
      [
        'tpa',
        c.fgm <= c.fga && c.tpa - c.tpm > c.fga - c.fgm,
        'More missed threes than missed field goals.',
      ],
      ['pts', c.pts !== points, `Her shots add up to ${points}.`],
    ] as const;
    for (const [field, isWrong, message] of checks) {
      if (isWrong) {
        context.addIssue({code: 'custom', path: [field], message});
      }
    }
  });
