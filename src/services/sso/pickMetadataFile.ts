// ─── pickMetadataFile ────────────────────────────────────────────────────────
// Lets an admin choose their provider's SAML metadata file, and reads it.

import { getDocumentAsync } from 'expo-document-picker';
import { DomainError } from '@domain/common/errors';
import { MAX_METADATA_FILE_BYTES, type SsoConnectionInput } from '@domain/sso/ssoConnection';
import { createLocalFile, deleteLocalFile, DOCUMENT_PICKER_OPTIONS, readFileRange } from '../media/localFiles';

/** Resolves to null if the user cancels. */
export async function pickMetadataFile(): Promise<SsoConnectionInput['metadataFile']> {
  const asset = (await getDocumentAsync(DOCUMENT_PICKER_OPTIONS)).assets?.[0];
  if (!asset) return null;
  const file = await createLocalFile(asset.file ?? asset.uri, { name: asset.name, mime: 'application/xml' });
  try {
    if (file.sizeBytes > MAX_METADATA_FILE_BYTES) {
      throw new DomainError('sso-metadata-file-invalid', `sizeBytes exceeds ${MAX_METADATA_FILE_BYTES}`);
    }
    return { name: file.name, xml: new TextDecoder().decode(await readFileRange(file, 0, file.sizeBytes)) };
  } finally {
    // The picker returns a copy.
    deleteLocalFile(file);
  }
}
