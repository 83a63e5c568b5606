import {isEqual} from 'es-toolkit';
import {addressesAt, TEST_PORT_OFFSET} from '../../dev/addresses';
import declared from '../../firestore.indexes.json';

const {host, ports} = addressesAt(TEST_PORT_OFFSET);

const shapeOf = fields =>
  fields
    .filter(field => field.fieldPath !== '__name__')
    .map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);

/**
 * The composite indexes that the project's queries have needed so far, and that
 * firestore.indexes.json lacks. The emulator runs such queries; production refuses them.
 */
export async function missingIndexes(projectId) {
  const response = await fetch(
    `http://${host}:${ports.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const {reports = []} = await response.json();
  return reports.flatMap(({index}) => {
    const group = index.name.match(/collectionGroups\/([^/]+)/)[1];
    const fields = shapeOf(index.fields);
    const isDeclared =
      fields.length > 1
        ? declared.indexes.some(
            one =>
              one.collectionGroup === group &&
              isEqual(shapeOf(one.fields), fields),
          )
        : index.queryScope !== 'COLLECTION_GROUP' ||
          declared.fieldOverrides.some(
            one =>
              one.collectionGroup === group &&
              one.fieldPath === index.fields[0].fieldPath,
          );
    return isDeclared
      ? []
      : `${group} (${index.queryScope}): ${fields.join(', ')}`;
  });
}
