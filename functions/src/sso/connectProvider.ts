// ─── connectProvider ─────────────────────────────────────────────────────────
// Creates a protocol client from the provider's current metadata, so rotated keys need no action.

import { DomainError, type ErrorCode } from '@domain/common/errors';
import type { Dependencies } from '../common/dependencies';
import type { SsoConnection } from './connectionStore';
import { createOidcClient } from './oidcClient';
import type { ProtocolClient } from './protocolClient';
import { createSamlClient } from './samlClient';

export async function connectProvider(
  dependencies: Dependencies,
  connection: SsoConnection,
  errorCode: ErrorCode = 'sso-provider-unreachable',
): Promise<ProtocolClient> {
  const createClient = connection.protocol === 'oidc' ? createOidcClient : createSamlClient;
  return createClient(dependencies, connection).catch((error: unknown) => {
    if (error instanceof DomainError) throw error;
    throw new DomainError(errorCode, `The provider's metadata is unusable: ${String(error)}`);
  });
}
