import fc from 'fast-check';
import {crowdWaitSeconds} from '../../domain/chat/pace';
import {advanceRoom} from '../../domain/chat/room';
import {
  frameAt,
  isShown,
  mergeMessages,
  reviseMessages,
} from '../../domain/chat/timeline';
import {shouldAnnounceTyping, typingInWords} from '../../domain/chat/typing';
import {SECOND} from '../../domain/time';
import {line, liveGame} from '../support/builders';

function replay(states) {
  let room = null;
  const said = states.flatMap(({lines = [], ...state}, step) => {
    const next = advanceRoom(room, liveGame(state), lines, step * 15 * SECOND);
    room = next.room;
    return next.moments.map(moment => moment.text);
  });
  return {room, said};
}

test('each moment is posted once, however often the state is seen', () => {
  const periods = {homePeriods: [20, 20, 7], awayPeriods: [18, 22, 4]};
  const late = (homeScore, awayScore) => ({
    ...periods,
    period: 4,
    clock: '23.3',
    homeScore,
    awayScore,
    lines: [line('x', 'A', {pts: 31})],
  });
  const states = [
    {},
    {...periods, detail: 'endOfPeriod', homeScore: 20, awayScore: 18},
    {...periods, period: 2, homeScore: 20, awayScore: 22},
    {...periods, period: 2, detail: 'halftime', homeScore: 40, awayScore: 40},
    {...periods, period: 4, homeScore: 50, awayScore: 44},
    late(56, 56),
    late(56, 58),
    late(57, 58),
    {...late(57, 60), status: 'final'},
  ];
  expect(replay(states.flatMap(state => [state, state])).said).toEqual([
    'Tip-off · Enjoy the game',
    'End of Q1 · Team A lead 20–18',
    'Halftime · Tied at 40',
    'End of Q3 · Team A lead 47–44',
    'Player x is up to 31 points',
    'Tied at 56',
    'Team B take the lead, 58–56',
    'Final · Team B win 60–57',
  ]);
});

test('a room keeps the score for any delay up to two minutes, and little more', () => {
  const {room} = replay(
    Array.from({length: 100}, (_, step) => ({homeScore: step})),
  );
  fc.assert(
    fc.property(fc.nat(120), delay => {
      expect(frameAt(room.frames, (99 * 15 - delay) * SECOND).homeScore).toBe(
        99 - Math.ceil(delay / 15),
      );
    }),
  );
  expect(room.frames.length).toBeLessThan(15);
});

test('messages end up once each in server order, however they arrive', () => {
  const ordered = Array.from({length: 12}, (_, index) => ({
    id: `m${index + 10}`,
    createdAt: Math.floor(index / 3),
  }));
  fc.assert(
    fc.property(
      fc.array(fc.shuffledSubarray(ordered)),
      fc.shuffledSubarray(ordered, {minLength: 12}),
      (batches, all) => {
        expect(
          [...batches, all].reduce(
            (known, batch) => mergeMessages(known, batch),
            [],
          ),
        ).toEqual(ordered);
      },
    ),
  );
});

test('a removal empties the message and its quotes, and a restoration brings both back', () => {
  const known = [
    {id: 'a', text: 'rude', card: null, removed: false},
    {id: 'b', quote: {id: 'a', text: 'rude'}},
  ];
  const removed = reviseMessages(known, 'a', null);
  expect(JSON.stringify(removed)).not.toContain('rude');
  expect(reviseMessages(removed, 'a', known[0])).toEqual(known);
});

test('a delay holds back everyone but her; blocks and reports hide', () => {
  const shows = (author, createdAt, view) =>
    isShown(
      {id: 'm', author, createdAt},
      {uid: 'me', seenUpTo: 10, unwanted: new Set(), ...view},
    );
  expect([shows({id: 'you'}, 10), shows({id: 'me'}, 11)]).toEqual([true, true]);
  expect([
    shows({id: 'you'}, 11),
    shows(null, 11),
    shows(null, 11, {uid: undefined}),
  ]).toEqual([false, false, false]);
  expect(
    ['you', 'm'].map(id => shows({id: 'you'}, 1, {unwanted: new Set([id])})),
  ).toEqual([false, false]);
});

test('slow mode rises with the pace, and does not flap', () => {
  expect([119, 120, 300, 600].map(pace => crowdWaitSeconds(pace, 0))).toEqual([
    0, 5, 15, 30,
  ]);
  expect([100, 60].map(pace => crowdWaitSeconds(pace, 5))).toEqual([5, 0]);
});

test('typing is announced only in a lull, and seldom in a crowd', () => {
  const announces = (seconds, messagesPerMinute, roll) =>
    shouldAnnounceTyping({
      sinceLastAnnounced: seconds * SECOND,
      messagesPerMinute,
      roll,
    });
  expect([
    announces(6, 2, 0.99),
    announces(2, 2, 0),
    announces(6, 600, 0.5),
    announces(6, 600, 0.005),
  ]).toEqual([true, false, false, true]);
  expect([[], ['a'], ['a', 'b'], ['a', 'b', 'c']].map(typingInWords)).toEqual([
    '',
    'a is typing…',
    'a and b are typing…',
    'a and 2 others are typing…',
  ]);
});
