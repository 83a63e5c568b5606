import {chunk} from 'es-toolkit';
import {FieldValue} from 'firebase-admin/firestore';

/** Writes numbered messages straight into a room, far faster than fans are allowed to. */
export async function addHistory({db}, gameId, numbers) {
  for (const some of chunk(numbers, 500)) {
    const batch = db.batch();
    for (const number of some) {
      const id = `history-${String(number).padStart(5, '0')}`;
      batch.set(db.doc(`games/${gameId}/messages/${id}`), {
        id,
        kind: 'fan',
        text: `Message ${number}`,
        author: {
          id: `crowd-${number % 40}`,
          handle: `crowd_${number % 40}`,
          avatarUrl: null,
          team: null,
          role: 'fan',
        },
        card: null,
        quote: null,
        gameClock: 'Q1 9:00',
        removed: false,
        createdAt: FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();
  }
}
