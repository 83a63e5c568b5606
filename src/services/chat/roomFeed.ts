import {throttle} from 'es-toolkit';
import {
  collection,
  doc,
  documentId,
  endBefore,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type QueryConstraint,
  type QuerySnapshot,
} from 'firebase/firestore';
import {createStore} from 'zustand';
import type {Message, Revision} from '../../../domain/chat/models';
import {
  inServerOrder,
  mergeMessages,
  reviseMessages,
} from '../../../domain/chat/timeline';
import {CHAT_PAGE} from '../../../domain/limits';
import {SECOND} from '../../../domain/time';
import {docRead, plain, WITH_METADATA} from '../data/read';

export const roomRead = (gameId: string) => docRead('chatRooms', gameId);

/** A quiet room paints each message at once; a busy one paints them in batches. */
const PAINT_EVERY = 150;
/** Fewer batches while she types, so that they leave time for her keystrokes. */
const PAINT_WHILE_TYPING_EVERY = SECOND;
const KEPT_WHILE_FOLLOWING = 3 * CHAT_PAGE;
const RETRY_AFTER = 2 * SECOND;

const cursorOf = (message: Message) => [
  Timestamp.fromMillis(message.createdAt),
  message.id,
];

/** A room's messages as one unbroken run: the latest hundred live, and older ones as she scrolls. */
export function createRoomFeed(db: Firestore, gameId: string) {
  const store = createStore(() => ({
    messages: undefined as readonly Message[] | undefined,
    hasOlder: false,
    failed: false,
  }));
  const messagesRef = collection(db, 'games', gameId, 'messages');
  const newestFirst = (...more: QueryConstraint[]) =>
    query(
      messagesRef,
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...more,
    );
  const fetchOlder = async (than: Message, bound: QueryConstraint) =>
    (
      await getDocsFromServer(newestFirst(startAfter(...cursorOf(than)), bound))
    ).docs.map(plain<Message>);

  let known: readonly Message[] = [];
  let hasOlder = false;
  let isLoadingOlder = false;
  /** Kept, because a page fetched just before a removal can arrive just after it. */
  const removedIds = new Set<string>();
  let typedAt = 0;
  const show = () => store.setState({messages: known, hasOlder, failed: false});
  const showSoon = throttle(show, PAINT_EVERY);
  const showWhileTyping = throttle(show, PAINT_WHILE_TYPING_EVERY);
  const paint = () =>
    Date.now() - typedAt < SECOND ? showWhileTyping() : showSoon();

  function add(arrived: Message[]) {
    known = mergeMessages(known, arrived);
    for (const id of arrived.flatMap(message => [
      message.id,
      message.quote?.id ?? '',
    ])) {
      known = removedIds.has(id) ? reviseMessages(known, id, null) : known;
    }
    paint();
  }

  async function revise(id: string, {removed}: Revision) {
    removedIds[removed ? 'add' : 'delete'](id);
    const restored = removed
      ? null
      : plain<Message>(await getDocFromServer(doc(messagesRef, id)));
    known = reviseMessages(known, id, removedIds.has(id) ? null : restored);
    paint();
  }

  let revisionsSince: Timestamp | undefined;
  const fail = () => store.setState({failed: true});

  /** Listens until the returned function is called. Attaching again catches up. */
  function attach(): () => void {
    let isAttached = true;
    let stopRevisions: (() => void) | undefined;
    let unconfirmed: Message[] = [];
    let inTurn = Promise.resolve();

    async function takeIn(
      changed: Message[],
      oldest: Message | undefined,
      isFull: boolean,
    ) {
      const newestKnown = known.at(-1);
      if (!newestKnown) {
        hasOlder = isFull;
      }
      // More than a hundred arrived while she was away, so the window no longer reaches what she has.
      const missed =
        isFull &&
        newestKnown &&
        oldest &&
        inServerOrder(newestKnown, oldest) < 0
          ? await fetchOlder(oldest, endBefore(...cursorOf(newestKnown))).catch(
              () => null,
            )
          : [];
      if (!isAttached) {
        return;
      }
      if (!missed) {
        await new Promise(resolve => setTimeout(resolve, RETRY_AFTER));
        return takeIn(changed, oldest, isFull);
      }
      add([...missed, ...changed]);
      // Anything revised before her first message was written is already in what she read.
      revisionsSince ??= Timestamp.fromMillis(known.at(-1)?.createdAt ?? 0);
      stopRevisions ??= onSnapshot(
        query(
          collection(db, 'games', gameId, 'revisions'),
          where('at', '>=', revisionsSince),
        ),
        snapshot =>
          snapshot
            .docChanges()
            .filter(({type}) => type !== 'removed')
            .forEach(change =>
              revise(change.doc.id, plain(change.doc)).catch(fail),
            ),
        fail,
      );
    }

    function onWindow(snapshot: QuerySnapshot) {
      // A message that only slid out of the window stays on screen.
      const changes = snapshot
        .docChanges()
        .filter(({type}) => type !== 'removed');
      unconfirmed.push(...changes.map(change => plain<Message>(change.doc)));
      if (!snapshot.metadata.fromCache) {
        const last = snapshot.docs.at(-1);
        // The cache opens with the window of her last visit, which may not reach this one.
        const inWindow = new Set(snapshot.docs.map(one => one.id));
        const changed = unconfirmed.filter(message => inWindow.has(message.id));
        unconfirmed = [];
        inTurn = inTurn.then(() =>
          takeIn(changed, last && plain(last), snapshot.size === CHAT_PAGE),
        );
      }
    }

    const stopWindow = onSnapshot(
      newestFirst(limit(CHAT_PAGE)),
      WITH_METADATA,
      onWindow,
      fail,
    );
    return () => {
      isAttached = false;
      stopWindow();
      stopRevisions?.();
    };
  }

  async function loadOlder(): Promise<void> {
    const [oldest] = known;
    if (!oldest || !hasOlder || isLoadingOlder) {
      return;
    }
    isLoadingOlder = true;
    try {
      const page = await fetchOlder(oldest, limit(CHAT_PAGE));
      hasOlder = page.length === CHAT_PAGE;
      add(page);
      show();
    } finally {
      isLoadingOlder = false;
    }
  }

  /** Lets go of what is far above a reader who is following along; scrolling up fetches it again. */
  function trimBefore(shown: Message) {
    const excess =
      known.findIndex(message => message.id === shown.id) -
      KEPT_WHILE_FOLLOWING;
    if (excess > CHAT_PAGE && !isLoadingOlder) {
      known = known.slice(excess);
      hasOlder = true;
    }
  }

  const noteKeystroke = () => {
    typedAt = Date.now();
  };

  return {store, attach, loadOlder, trimBefore, noteKeystroke};
}
