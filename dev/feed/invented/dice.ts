import {sum} from 'd3-array';
import {randomLcg, randomNormal} from 'd3-random';

/** Seeded chance, so that every run invents the same world. */
export function diceFrom(seed: number) {
  const roll = randomLcg(seed);
  const normal = randomNormal.source(roll)();
  return {
    roll,
    chance: (odds: number) => roll() < odds,
    between: (low: number, high: number) => low + roll() * (high - low),
    around: (mean: number, spread: number) => mean + normal() * spread,
    pick: <T>(items: readonly T[]) => items[Math.floor(roll() * items.length)]!,
    weighted<T>(items: readonly T[], weight: (item: T) => number): T {
      let left = roll() * sum(items, weight);
      return items.find(item => (left -= weight(item)) <= 0) ?? items[0]!;
    },
  };
}

export type Dice = ReturnType<typeof diceFrom>;
