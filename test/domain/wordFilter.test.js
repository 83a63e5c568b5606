import {uniq} from 'es-toolkit';
import {isAbusive} from '../../functions/src/shared/wordFilter';
import {describeRecorded, recordings} from '../support/recordings';

test.each([
  'KILL   yourself',
  'kys',
  'k.y.s',
  'get back in the kitchen!',
  'what a b1tch',
  'biiiitch!!!',
  'you wh0re',
  's l u t',
  'She’s a man',
  'dumb_slut_99',
  'DumbSlut',
  'ＳＬＵＴ',
  'fuck you',
  'faggot',
  'bitches',
])('stops %p', text => {
  expect(isAbusive(text)).toBe(true);
});

test.each([
  'She is killing it',
  'what an assist',
  'damn that was a bad call',
  'class act',
  'drive, penetrate and kick',
  'Go Gamecocks',
  'Van Dyke from deep',
  'she is a man-to-man nightmare',
  'new shoes',
  'raccoon mascot',
  'spicy take',
  'Pakistan',
  'that pass was sick',
  'Sky’s the limit',
  'scrape the glass',
  '5 for 7, 13 pts',
  'go diesel mode',
])('lets %p through', text => {
  expect(isAbusive(text)).toBe(false);
});

describeRecorded('real names', () => {
  test('every player and team passes', () => {
    const boxes = recordings()
      .flatMap(league => league.seasons)
      .flatMap(season =>
        season
          .events()
          .flatMap(({id}) => season.summary(id)?.boxscore.players ?? []),
      );
    const names = uniq(
      boxes.flatMap(box => [
        box.team.displayName,
        ...box.statistics[0].athletes.map(row => row.athlete.displayName),
      ]),
    );
    expect(names.length).toBeGreaterThan(3000);
    expect(names.filter(name => name && isAbusive(name))).toEqual([]);
  });
});
