import {deburr} from 'es-toolkit';
import {matchSorter, rankings} from 'match-sorter';

const fold = (text: string) =>
  deburr(text)
    .toLowerCase()
    .replace(/['’‘`´.]/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim();

/** Builds a search that forgives accents, apostrophes, hyphens, letter case and word order. */
export function searchOver<T>(
  items: readonly T[],
  textOf: (item: T) => string,
): (typed: string) => T[] {
  const entries = items.map(item => ({item, text: fold(textOf(item))}));
  return typed =>
    fold(typed)
      .split(' ')
      .filter(Boolean)
      .reduceRight(
        (found, word) =>
          matchSorter(found, word, {
            keys: [entry => entry.text],
            threshold: rankings.CONTAINS,
            keepDiacritics: true,
            baseSort: (a, b) => a.index - b.index,
          }),
        entries,
      )
      .map(entry => entry.item);
}
