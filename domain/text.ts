// Control codes, zero-width spaces, fillers and the marks that reverse other people's text.
const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\u00ad\u115f\u1160\u200b\u202a-\u202e\u2060\u2066-\u2069\u2800\u3164\ufeff]/g;
const STACKED_ACCENTS = /([\u0300-\u036f]{2})[\u0300-\u036f]+/g;
const NOTHING_TO_SEE = /^[\s\u200c-\u200f]*$/;

/** Tidies what a fan typed without changing what it says. */
export function tidyText(typed: string): string {
  const text = typed
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .replace(STACKED_ACCENTS, '$1')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  return NOTHING_TO_SEE.test(text) ? '' : text;
}

export const tidyLine = (typed: string) => tidyText(typed).replace(/\n+/g, ' ');

/** Counts an emoji such as 🔥 once, where `length` counts it twice. */
export const characterCount = (text: string) => [...text].length;

export function excerpt(text: string, most: number): string {
  const characters = [...tidyLine(text)];
  return characters.length > most
    ? `${characters
        .slice(0, most - 1)
        .join('')
        .trimEnd()}…`
    : characters.join('');
}

export const withCommas = (count: number) =>
  String(Math.round(count)).replace(/\B(?=(\d{3})+$)/g, ',');

export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${withCommas(count)} ${Math.round(count) === 1 ? one : many}`;

/** Joins whichever facts are present: "NY · G · 1,165 min". */
export const dotted = (...facts: unknown[]) =>
  facts.filter(Boolean).join(' · ');

export function listInWords(items: readonly string[]): string {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items.join('');
}

export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(!isTeen && ['', 'st', 'nd', 'rd'][place % 10]) || 'th'}`;
}

/** Everything after the first name, so "Delle Donne" stays whole. */
export const surname = (name: string) => name.slice(name.indexOf(' ') + 1);

export const initialAndSurname = (name: string) =>
  name.includes(' ') ? `${[...name][0]}. ${surname(name)}` : name;

export function initials(name: string): string {
  const words = name.split(/[\s_]+/).filter(Boolean);
  const letters =
    words.length > 1
      ? [words[0], words.at(-1)].map(word => [...(word ?? '')][0])
      : [...(words[0] ?? '')].slice(0, 2);
  return letters.join('').toUpperCase();
}
