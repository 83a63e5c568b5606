import {pick} from 'es-toolkit';
import {changeUser, makeModerator} from '../../functions/src/account/users';
import type {Server} from '../../functions/src/shared/server';
import {collection, readAll} from '../../functions/src/shared/store';
import {seedCommunity} from './community';
import {seedCreators} from './creators';
import {createFan, CROWD} from './fans';
import {TEST_LOGINS} from './logins';

/** Invented people and what they have written, made through the same handlers that the app calls. */
export async function seedDemo(server: Server): Promise<void> {
  const live = await readAll(
    collection(server, 'games').where('status', '==', 'live').limit(1),
  );
  const teams = [...live.flatMap(game => [game.home, game.away]), null];
  await Promise.all([
    ...Object.values(TEST_LOGINS).map(handle => createFan(server, handle)),
    ...CROWD.map(async (handle, index) => {
      const team = teams[index % teams.length];
      await changeUser(server, await createFan(server, handle), {
        team: team ? pick(team, ['id', 'abbreviation', 'color']) : null,
      });
    }),
  ]);
  await makeModerator(server, TEST_LOGINS.Moderator);
  await Promise.all([seedCommunity(server), seedCreators(server)]);
}
