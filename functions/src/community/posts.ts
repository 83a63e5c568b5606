import {difference, isEqual, union} from 'es-toolkit';
import type {User} from '../../../domain/account/models';
import {startTimeProblem, type PostInput} from '../../../domain/api/community';
import {isEvent, type Post} from '../../../domain/community/models';
import {cellsOf} from '../../../domain/community/places';
import {leagueOf, ownedId} from '../../../domain/ids';
import {fillComparison} from '../seasons/cards';
import {readAllowance} from '../shared/allowance';
import {mustBeOwnImages, queueImageRemoval} from '../shared/images';
import {mustExist, refuse} from '../shared/refusal';
import type {Server} from '../shared/server';
import {collection, deleteMatching, doc, read} from '../shared/store';
import {mustBeCivil} from '../shared/wordFilter';

/** The part of a post that its author decides. */
async function contentOf(server: Server, input: PostInput) {
  const {body, imageUrls} = input;
  const card = input.card && (await fillComparison(server, input.card));
  const gameId = input.type === 'watch_party' ? input.gameId : null;
  const game = gameId
    ? mustExist(await read(doc(server, 'games', gameId)), 'game')
    : null;
  const implied = [
    ...(game?.teamIds ?? []),
    ...(card ? [card.first.id, card.second.id] : []),
  ];
  const named = union(input.tags, implied);
  // A post about a team is also a post about its league.
  const shared = {
    body,
    imageUrls,
    card,
    pickedTags: input.tags,
    tags: union(named, named.map(leagueOf)),
  };
  if (input.type === 'general') {
    return {...shared, type: input.type};
  }
  const {type, title, venue, startAt, place} = input;
  return {
    ...shared,
    type,
    title,
    venue,
    startAt,
    gameId,
    ...place,
    cells: cellsOf(place),
  };
}

export async function savePost(
  server: Server,
  user: User,
  input: PostInput,
): Promise<string> {
  mustBeCivil(
    input.type === 'general'
      ? {body: input.body}
      : {body: input.body, title: input.title, venue: input.venue},
  );
  mustBeOwnImages(server, user.id, input.imageUrls);
  const id = ownedId(user.id, input.clientId);
  const ref = doc(server, 'posts', id);
  const content = await contentOf(server, input);

  await server.db.runTransaction(async transaction => {
    const [stored, allowance] = await Promise.all([
      read(ref, transaction),
      readAllowance(server, transaction, user.id, 'posts'),
    ]);
    const now = server.now();
    const problem =
      input.type !== 'general' &&
      startTimeProblem(
        input.startAt,
        now,
        stored && isEvent(stored) ? stored.startAt : undefined,
      );
    if (problem) {
      refuse('invalid-argument', problem, 'startAt');
    }
    const post: Post = {
      ...content,
      id,
      authorId: user.id,
      counts: stored?.counts ?? {
        like: 0,
        fire: 0,
        clap: 0,
        going: 0,
        interested: 0,
        comments: 0,
      },
      hidden: stored?.hidden ?? false,
      hiddenBy: stored?.hiddenBy ?? null,
      createdAt: stored?.createdAt ?? now,
      editedAt: stored?.editedAt ?? null,
    };
    if (!stored) {
      allowance.spend();
      transaction.create(ref, post);
    } else if (!isEqual(stored, post)) {
      transaction.set(ref, {...post, editedAt: now});
      queueImageRemoval(
        server,
        transaction,
        difference(stored.imageUrls, post.imageUrls),
      );
    }
  });
  return id;
}

/** Hiding it first stops new answers; deleting it last lets a cut run be repeated. */
export async function removePost(server: Server, post: Post): Promise<void> {
  const ref = doc(server, 'posts', post.id);
  await ref.update({hidden: true});
  await Promise.all(
    (['rsvps', 'reactions', 'comments'] as const).map(name =>
      deleteMatching(collection(server, name).where('postId', '==', post.id)),
    ),
  );
  const batch = server.db.batch().delete(ref);
  queueImageRemoval(server, batch, post.imageUrls);
  await batch.commit();
}
