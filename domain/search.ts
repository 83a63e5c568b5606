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
  // Word by word, so that a whole word comes before the start of a longer one.
  const entries = items.map(item => ({
    item,
    words: fold(textOf(item)).split(' '),
  }));
  return typed =>
    fold(typed)
      .split(' ')
      .filter(Boolean)
      .reduceRight(
        (found, word) =>
          matchSorter(found, word, {
            keys: [entry => entry.words],
            threshold: rankings.CONTAINS,
            keepDiacritics: true,
            baseSort: (a, b) => a.index - b.index,
          }),
        entries,
      )
      .map(entry => entry.item);
}
