// ─── encryptionKeyCheck ──────────────────────────────────────────────────────
// Rejects requests while ENCRYPTION_KEY is not the key of the stored secrets, so that no data mixes two keys.

import type { DocumentReference } from 'firebase-admin/firestore';
import { attempt } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import type { CollectionPath, Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import { TWO_STEP_SECRETS_PATH } from '../auth/secondStep';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { computeKeyedHash, decryptSecret } from '../common/secretEncryption';

export const FINGERPRINT_LENGTH = 16;

const SAMPLE_SIZE = 20;

interface KeyRecord {
  id: string;
  fingerprint: string;
}

type KeyDependencies = Pick<Dependencies, 'firestore' | 'getEncryptionKey'>;

const KEY_RECORDS_PATH: CollectionPath<KeyRecord> = 'keyRecords';

function getKeyRecordReference({
  firestore,
}: Pick<Dependencies, 'firestore'>): DocumentReference<KeyRecord, Stored<KeyRecord>> {
  return getCollection(firestore, KEY_RECORDS_PATH).doc('encryptionKey');
}

export async function storeKeyFingerprint(
  dependencies: Pick<Dependencies, 'firestore'>,
  fingerprint: string,
): Promise<void> {
  const reference = getKeyRecordReference(dependencies);
  await reference.set({ id: reference.id, fingerprint });
}

/** Before a fingerprint is stored, the authenticator secrets are used to verify the key. */
async function canDecryptStoredSecrets(dependencies: KeyDependencies): Promise<boolean> {
  const { docs } = await getCollection(dependencies.firestore, TWO_STEP_SECRETS_PATH).limit(SAMPLE_SIZE).get();
  return (
    docs.length === 0 ||
    docs.some((document) => attempt(() => decryptSecret(dependencies, document.id, document.data().encryptedSecret))[1])
  );
}

/** The returned function reads Firestore until its first success. An instance's key never changes. */
export function createEncryptionKeyCheck(dependencies: KeyDependencies): () => Promise<void> {
  let isVerified = false;
  return async () => {
    if (isVerified) return;
    const fingerprint = computeKeyedHash(dependencies, '', 'keyFingerprint', '').slice(0, FINGERPRINT_LENGTH);
    const record = (await getKeyRecordReference(dependencies).get()).data();
    if (record ? record.fingerprint !== fingerprint : !(await canDecryptStoredSecrets(dependencies))) {
      logError(
        'ENCRYPTION_KEY is not the key of the stored secrets. Restore the previous version of the secret and deploy. ' +
          `If it is lost, run: npm run operator -- accept-encryption-key ${fingerprint}`,
      );
      throw new DomainError('encryption-key-changed', 'ENCRYPTION_KEY is not the key of the stored secrets');
    }
    if (!record) await storeKeyFingerprint(dependencies, fingerprint);
    isVerified = true;
  };
}
