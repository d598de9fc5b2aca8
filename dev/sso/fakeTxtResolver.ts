// ─── fakeTxtResolver ─────────────────────────────────────────────────────────
// DNS in a local stack: every `.test` domain has its verification records, and no other domain has any.

import type { Firestore } from 'firebase-admin/firestore';
import { getVerificationRecord } from '@domain/sso/ssoConnection';
import type { Dependencies } from '@functions/common/dependencies';
import { getConnectionRecords } from '@functions/sso/connectionStore';

export function createFakeTxtResolver(firestore: Firestore): Dependencies['resolveTxtRecords'] {
  return async (hostname) => {
    if (!hostname.endsWith('.test')) return [];
    const domain = hostname.slice(hostname.indexOf('.') + 1);
    const records = await getConnectionRecords({ firestore }).where('draft.domain', '==', domain).get();
    return records.docs.map(({ id }) => [getVerificationRecord(id, domain).value]);
  };
}
