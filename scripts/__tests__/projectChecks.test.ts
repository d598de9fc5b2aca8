import declared from '../../firestore.indexes.json';
import { checkIndexes, checkTokenSigning } from '../operator/projectChecks';

test('names an index that is missing or still building', async () => {
  const indexes = declared.indexes.map(({ collectionGroup, queryScope, fields }) => ({
    name: `projects/demo/databases/(default)/collectionGroups/${collectionGroup}/indexes/id`,
    queryScope,
    fields: [...fields, { fieldPath: '__name__', order: 'ASCENDING' }],
    state: 'READY',
  }));
  await checkIndexes(async () => ({ indexes }), 'demo');
  const incompleteIndexes = [{ ...indexes[0], state: 'CREATING' }, ...indexes.slice(2)];
  await expect(checkIndexes(async () => ({ indexes: incompleteIndexes }), 'demo')).rejects.toThrow(
    /^[^;]+ is CREATING; [^;]+ is MISSING$/,
  );
});

test('token signing needs the role, on the project or on the service account', async () => {
  const responses = {
    serviceusage: { state: 'ENABLED' },
    cloudfunctions: { functions: [{ serviceConfig: { serviceAccountEmail: 'run@example.test' } }] },
    cloudresourcemanager: {},
    iam: {},
  };
  const requestApi = async (service) => responses[service];
  await expect(checkTokenSigning(requestApi, 'demo')).rejects.toThrow('run@example.test lacks');
  responses.iam = {
    bindings: [{ role: 'roles/iam.serviceAccountTokenCreator', members: ['serviceAccount:run@example.test'] }],
  };
  await expect(checkTokenSigning(requestApi, 'demo')).resolves.toBeUndefined();
});
