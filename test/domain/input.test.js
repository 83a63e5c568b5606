import fc from 'fast-check';
import {emailForm, handleField} from '../../domain/account/signIn';
import {chatApi} from '../../domain/api/chat';
import {
  cellsAround,
  cellsOf,
  wrapLongitude,
} from '../../domain/community/places';
import {domainOf, linkField} from '../../domain/fields';
import {rateRefusal} from '../../domain/rateLimit';
import {searchOver} from '../../domain/search';
import {enteredCounts} from '../../domain/stats/enteredCounts';
import {tidyText} from '../../domain/text';
import {MINUTE} from '../../domain/time';
import {saveWithImages} from '../../src/services/community/uploads';
import {Refusal} from '../../src/services/data/failure';
import {requireSettings} from '../../src/services/platform/settings';

const problemWith = (schema, input) =>
  schema.safeParse(input).error?.issues[0].message;

describe('links', () => {
  test.each([
    [' Shop.Example.com ', 'https://shop.example.com/'],
    ['HTTP://example.com/Path?Q=1', 'https://example.com/Path?Q=1'],
    ['www.youtube.com/@hoops', 'https://www.youtube.com/@hoops'],
    ['example.com:8443/a b', 'https://example.com:8443/a%20b'],
    ['café.example', 'https://xn--caf-dma.example/'],
  ])('%p is understood', (typed, link) => {
    expect(linkField.parse(typed)).toBe(link);
  });

  test.each([
    'javascript:alert(1)',
    ' JavaScript:1',
    'java\nscript:alert(1)',
    'data:text/html,x',
    'my shop',
    'me@example.com',
    'https://bank.example@evil.example',
    'localhost',
    '',
  ])('%p is refused', typed => {
    expect(problemWith(linkField, typed)).toMatch(/link|address/);
  });

  test('whatever is accepted is https, and is accepted again unchanged', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.webUrl(), fc.domain()), typed => {
        const {data: link = 'https://example.com/'} =
          linkField.safeParse(typed);
        expect([link.slice(0, 8), linkField.parse(link)]).toEqual([
          'https://',
          link,
        ]);
      }),
    );
    expect(domainOf('https://www.youtube.com/@hoops')).toBe('youtube.com');
  });
});

test('handles and e-mail addresses', () => {
  expect(handleField.parse(' @Corner_3 ')).toBe('Corner_3');
  expect(emailForm.parse({email: ' Fan@Example.COM '})).toEqual({
    email: 'fan@example.com',
  });
  expect(
    ['ab', 'x'.repeat(21), 'renée', '__abc__', 'Moderator'].map(typed =>
      problemWith(handleField, typed),
    ),
  ).toEqual(
    ['3 to 20', '3 to 20', 'accents', 'two underscores', 'reserved'].map(
      cause => expect.stringContaining(cause),
    ),
  );
});

describe('chat messages', () => {
  const message = text => ({gameId: 'g', clientId: 'abcdefgh', text});

  test.each([
    [' \n\u200b\u3164 ', 'Type a message first.'],
    ['x'.repeat(501), 'Keep it to 500 characters.'],
    ['x'.repeat(1e6), 'Keep it to 500 characters.'],
    ['a\n'.repeat(30), 'Keep it to 8 lines.'],
  ])('refusal %#', (text, problem) => {
    expect(problemWith(chatApi.send.input, message(text))).toBe(problem);
  });

  test.each(['🔥'.repeat(500), '⛹🏽‍♀️', 'مرحبا بالجميع', '<b>**and one**</b>'])(
    'text %# stays as typed',
    text => {
      expect(chatApi.send.input.parse(message(text)).text).toBe(text);
    },
  );

  test('tidying twice changes nothing more, and no direction override survives', () => {
    const messy = fc
      .array(
        fc.oneof(
          fc.string({unit: 'grapheme', maxLength: 3}),
          fc.constantFrom(
            ' ',
            '\n',
            '\r\n',
            '\t',
            '\u202e',
            '\u200b',
            '\u0301',
          ),
        ),
      )
      .map(parts => parts.join(''));
    fc.assert(
      fc.property(messy, typed => {
        expect(tidyText(tidyText(typed))).toBe(tidyText(typed));
        expect(tidyText(typed)).not.toMatch(/\u202e|\n{3}| {2}/);
      }),
    );
  });
});

test.each([
  ['aja', 'A’ja Wilson'],
  [" WILSON  a'ja ", 'A’ja Wilson'],
  ['naima', 'Naïma Diawara'],
  ['koné', 'Sika Kone'],
  ['laney hamilton', 'Betnijah Laney-Hamilton'],
])('searching for %p finds %s', (typed, name) => {
  expect(
    searchOver(
      ['A’ja Wilson', 'Naïma Diawara', 'Sika Kone', 'Betnijah Laney-Hamilton'],
      String,
    )(typed),
  ).toEqual([name]);
});

test('a whole word is found before the start of a longer one', () => {
  expect(
    searchOver(['Larkspur Owls', 'Austin Larks'], String)('larks'),
  ).toEqual(['Austin Larks', 'Larkspur Owls']);
});

describe('a typed stat line', () => {
  const typed = {
    minutes: ' 32:30 ',
    pts: '14',
    fgm: '5',
    fga: '9',
    tpm: '2',
    tpa: '4',
    ftm: '2',
    fta: '2',
    oreb: '1',
    dreb: '4',
    ast: '',
    stl: '',
    blk: '',
    tov: '',
    pf: '',
  };

  test('reads 32:30 and blanks', () => {
    expect(enteredCounts.parse(typed)).toMatchObject({
      minutes: 32.5,
      reb: 5,
      ast: 0,
    });
  });

  test.each([
    [{fga: '4'}, 'fgm', 'More makes than attempts.'],
    [{pts: '15'}, 'pts', 'Her shots add up to 14.'],
    [{tpa: '8'}, 'tpa', 'More missed threes than missed field goals.'],
    [{minutes: '32:75'}, 'minutes', 'Type minutes as 32 or 32:30.'],
    [{ast: '-1'}, 'ast', 'Use a whole number.'],
  ])('%j is refused beside its field', (change, field, message) => {
    expect(
      enteredCounts.safeParse({...typed, ...change}).error.issues[0],
    ).toMatchObject({path: [field], message});
  });
});

test('the posting limit slides, and says when to try again', () => {
  const times = [0, ...Array(9).fill(5 * MINUTE)];
  expect(rateRefusal('posts', times, 7 * MINUTE)).toBe(
    'That’s 10 posts in 10 minutes. Try again in 3 minutes.',
  );
  expect(rateRefusal('posts', times, 10 * MINUTE)).toBeNull();
});

test('an event within a degree is always in the cells around her, across the date line too', () => {
  const within = limit =>
    fc
      .integer({min: -limit * 1000, max: limit * 1000})
      .map(value => value / 1000);
  fc.assert(
    fc.property(
      within(80),
      within(180),
      within(1),
      within(1),
      (lat, lng, north, east) => {
        const cells = cellsOf({
          lat: lat + north,
          lng: wrapLongitude(lng + east),
        });
        expect(
          cellsAround({lat, lng}, 'region').some(cell => cells.includes(cell)),
        ).toBe(true);
      },
    ),
  );
});

test.each([
  ['a refusal', new Refusal('No'), async () => ['a', 'b'], ['a', 'b']],
  ['a lost request', new Error('timeout'), async () => [], ['a', 'b']],
  ['a lost answer', new Error('timeout'), async () => ['a', 'b'], []],
])(
  'after %s, only uploads that nothing uses are removed',
  async (_, failure, storedUrls, expected) => {
    const media = {upload: async ({uri}) => uri, remove: jest.fn()};
    await expect(
      saveWithImages(
        media,
        ['old', {uri: 'a'}, {uri: 'b'}],
        () => Promise.reject(failure),
        storedUrls,
      ),
    ).rejects.toBe(failure);
    expect(media.remove.mock.calls.flat()).toEqual(expected);
  },
);

test('missing app settings are named', () => {
  expect(() =>
    requireSettings({
      firebase: {apiKey: 'k', projectId: ' ', appId: 'a'},
      contactEmail: 'a@example.com',
    }),
  ).toThrow('Fill in firebase.projectId, linkHost in app.settings.json.');
});
