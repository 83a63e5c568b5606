import {sort} from 'd3-array';
import {randomUUID} from 'node:crypto';
import type {Game} from '../../domain/sports/models';
import {surname} from '../../domain/text';
import {SECOND} from '../../domain/time';
import {dispatch} from '../../functions/src/chat/actions';
import {orWarn, type Server} from '../../functions/src/shared/server';
import {collection, doc, read, readAll} from '../../functions/src/shared/store';
import type {Addresses} from '../addresses';
import {diceFrom} from '../feed/invented/dice';
import {MESSAGES_PER_SECOND, type Pace} from '../panel/protocol';
import {CROWD} from './fans';
import {uidOf} from './logins';
import {callOverHttp} from './overHttp';

const BEATS_PER_SECOND = 4;
const OPENING_LINES = 12;

const REMARKS = [
  'PLAYER has been everywhere tonight',
  'That big lineup changed the whole game',
  'I cannot sit down 😭',
  'One stop. ONE.',
  'TEAM need a timeout here',
  'Keep feeding PLAYER',
  'The ball movement from TEAM right now 👏',
  'Somebody box out PLAYER please',
  'How is that not a foul',
  'PLAYER is so good off the screen',
  'This crowd is LOUD',
  'TEAM in a zone? Did not see that coming',
  'Free throws are going to decide this',
  'Give PLAYER her flowers 🔥',
  'My daughter just picked PLAYER as her favorite',
];
const QUESTIONS: [string, string][] = [
  [
    'New here. Why was that not a three?',
    'Toe on the line, they just reviewed it',
  ],
  [
    'What does “in the bonus” mean?',
    'Five team fouls this quarter, so every foul is free throws now',
  ],
  [
    'How long is the shot clock?',
    'It’s in the corner of the screen. Welcome in!',
  ],
];

/** Invented fans, talking in the live rooms through the real callable. */
export class Chatter {
  pace: Pace = 'off';
  private readonly dice = diceFrom(5);
  private readonly unanswered = new Map<
    string,
    {quoteId: string; text: string}
  >();
  private readonly server: Server;
  private turn = 0;

  constructor(server: Server, addresses: Addresses) {
    this.server = server;
    const speak = async () => {
      for (const game of await this.liveGames()) {
        const {uid, input} = await this.nextLine(game);
        // Refusals, such as slow mode's, are part of the show.
        await callOverHttp(addresses, uid, 'chat', 'send', input);
      }
    };
    setInterval(() => {
      if (this.dice.chance(MESSAGES_PER_SECOND[this.pace] / BEATS_PER_SECOND)) {
        orWarn(server, 'An invented fan could not chat', speak);
      }
    }, SECOND / BEATS_PER_SECOND);
  }

  /** Gives each live room a past, through the callable's own handler while the emulator warms up. */
  async fillRooms() {
    for (const game of await this.liveGames()) {
      for (let line = 0; line < OPENING_LINES; line++) {
        const {uid, input} = await this.nextLine(game);
        await dispatch(this.server, uid, {action: 'send', input});
      }
    }
  }

  private liveGames() {
    return readAll(
      collection(this.server, 'games').where('status', '==', 'live').limit(3),
    );
  }

  private async nextLine(game: Game) {
    const {dice} = this;
    const turn = this.turn++;
    const uid = uidOf(CROWD[turn % CROWD.length]!);
    const clientId = randomUUID();
    const says = (words: object) => ({
      uid,
      input: {gameId: game.id, clientId, ...words},
    });
    const answer = this.unanswered.get(game.id);
    this.unanswered.delete(game.id);
    if (answer) {
      return says(answer);
    }
    if (turn % 13 === 8) {
      const [text, reply] = dice.pick(QUESTIONS);
      this.unanswered.set(game.id, {
        quoteId: `${uid}_${clientId}`,
        text: reply,
      });
      return says({text});
    }
    const lines =
      (await read(doc(this.server, 'boxScores', game.id)))?.lines ?? [];
    const star = lines.length
      ? dice.pick(sort(lines, line => -line.pts).slice(0, 4))
      : undefined;
    if (star?.playerId && turn % 17 === 6) {
      return says({
        text: 'Look at this line',
        card: {kind: 'line', playerId: star.playerId},
      });
    }
    const team = dice.pick([game.home, game.away])?.shortName ?? 'They';
    return says({
      text: REMARKS[(turn * 7) % REMARKS.length]!.replace(
        'PLAYER',
        star ? surname(star.name) : 'their center',
      ).replace('TEAM', team),
    });
  }
}
