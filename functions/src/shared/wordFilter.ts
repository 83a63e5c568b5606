import {deburr} from 'es-toolkit';
import {
  assignIncrementingIds,
  collapseDuplicatesTransformer,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';
import {refuse} from './refusal';

// Slurs and harassment, as whole words. Swearing at a bad call is left to fans and moderators.
// A letter in brackets is optional.
// prettier-ignore
const SLURS = [
  'nigger[s]', 'nigga[h][s][z]', 'coon[s]', 'jigaboo[s]', 'porch monkey[s]', 'nappy headed', 'chink[s]', 'gook[s]',
  'spic[s]', 'wetback[s]', 'beaner[s]', 'kike[s]', 'raghead[s]', 'towelhead[s]', 'paki[s]',
  'fag[s]', 'fag[g]ot[s]', 'dyke[s]', 'lesbo[s]', 'tran[n]y', 'tran[n]ies', 'shemale[s]', 'retard[s]', 'retarded',
  'bitch[e][s]', 'cunt[s]', 'twat[s]', 'whore[s]', 'slut[s]', 'slutty', 'skank[s]', 'thot[s]', 'hoe[s]',
];
// prettier-ignore
const HARASSMENT = [
  'kys', 'kill yourself', 'kill urself', 'kill herself', 'hang yourself', 'go die', 'hope you die', 'hope she dies',
  'should die', 'will kill you', 'ill kill you', 'know where you live', 'rape[d][s]', 'raping',
  'back to the kitchen', 'get back in the kitchen', 'stay in the kitchen', 'belong[s] in the kitchen',
  'make me a sandwich', 'back to your country', 'back to africa', 'shes a man', 'she is a man', 'shes a dude',
  'she is a dude', 'tits', 'titties', 'pussy', 'send nudes', 'suck my', 'fuck you', 'fuck u', 'fuck off', 'fuck her',
  'stfu', 'shut the fuck up',
];
const HARMLESS = [
  'van dyke',
  'cyan dyke',
  'chink in the',
  'shes a man to man',
  'she is a man to man',
];

const matcher = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds(
    [...SLURS, ...HARASSMENT].map(term => parseRawPattern(`|${term}|`)),
  ),
  whitelistedTerms: HARMLESS,
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    resolveLeetSpeakTransformer(),
    toAsciiLowerCaseTransformer(),
    collapseDuplicatesTransformer({
      customThresholds: new Map([...'glnopst'].map(letter => [letter, 2])),
    }),
  ],
  whitelistMatcherTransformers: [toAsciiLowerCaseTransformer()],
});

/** Joins s p e l l e d words, parts JoinedOnes, and drops what only separates. */
const asWords = (text: string) =>
  deburr(text)
    .replace(/['’\u200c-\u200f]/g, '')
    .replace(/\b(?:\w[ .*-]){2,}\w\b/g, spelled => spelled.replace(/\W/g, ''))
    .replace(/([a-z]{2})([A-Z][a-z]{2})/g, '$1 $2')
    .replace(/[!\d]+(?![a-z\d])/gi, ' ')
    .replace(/[\s_.,()-]+/g, ' ');

export const isAbusive = (text: string) => matcher.hasMatch(asWords(text));

/** Refuses the first of these form fields that holds a slur or harassment. */
export function mustBeCivil(fields: Record<string, string>): void {
  for (const [field, text] of Object.entries(fields)) {
    if (isAbusive(text)) {
      refuse(
        'invalid-argument',
        'That wording breaks the community rules. Please rephrase it.',
        field,
      );
    }
  }
}
