import {DEMO_FIREBASE} from '../../dev/addresses';
import {missingIndexes} from '../support/indexes';

export default async function checkIndexes() {
  const missing = await missingIndexes(DEMO_FIREBASE.projectId);
  if (missing.length > 0) {
    throw new Error(`firestore.indexes.json lacks:\n${missing.join('\n')}`);
  }
}
