export const REGULATION_PERIODS = 4;
const QUARTER_SECONDS = 600;
const OVERTIME_SECONDS = 300;

export function periodName(period: number): string {
  const overtimes = period - REGULATION_PERIODS;
  return overtimes > 0 ? `${overtimes > 1 ? overtimes : ''}OT` : `Q${period}`;
}

/** Seconds of play from tip-off to the end of a period. */
export function periodEnd(period: number): number {
  const quarters = Math.min(period, REGULATION_PERIODS);
  return quarters * QUARTER_SECONDS + (period - quarters) * OVERTIME_SECONDS;
}

/** Reads "3:12", and "23.3" under a minute. */
export const secondsOnClock = (clock: string) =>
  clock.split(':').reduce((total, part) => total * 60 + Number(part), 0) || 0;

export const secondsPlayed = (period: number, clock: string) =>
  Math.max(0, periodEnd(period) - secondsOnClock(clock));
