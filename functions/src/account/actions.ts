import {pick} from 'es-toolkit';
import {accountApi} from '../../../domain/api/account';
import {serveActions} from '../shared/actions';
import {mustBeOwnImages} from '../shared/images';
import {mustExist} from '../shared/refusal';
import {doc, read} from '../shared/store';
import {deleteAccount} from './deleteAccount';
import {changeUser, claimHandle} from './users';

export const dispatch = serveActions(accountApi, {
  claimHandle: (server, {id}, {handle}) => claimHandle(server, id, handle),
  async setAvatar(server, user, {avatarUrl}) {
    mustBeOwnImages(server, user.id, [avatarUrl]);
    await changeUser(server, user.id, {avatarUrl});
  },
  async setTeam(server, user, {teamId}) {
    const team = teamId
      ? mustExist(await read(doc(server, 'teams', teamId)), 'team')
      : null;
    await changeUser(server, user.id, {
      team: team && pick(team, ['id', 'abbreviation', 'color']),
    });
  },
  deleteAccount: (server, {id}, {eraseContent}) =>
    deleteAccount(server, id, eraseContent),
});
