// ─── providerAdapter ─────────────────────────────────────────────────────────
// The identity provider's storage: one map per model, which lasts as long as the stack. The library itself rejects a
// payload that has expired.

import type { Adapter, AdapterPayload } from 'oidc-provider';
import { SECOND_MS } from '@domain/common/durations';

export function createProviderAdapter(): Adapter {
  const payloadsById = new Map<string, AdapterPayload>();
  const findByField = (fieldName: 'uid' | 'userCode', value: string): Promise<AdapterPayload | undefined> =>
    Promise.resolve([...payloadsById.values()].find((payload) => payload[fieldName] === value));

  return {
    upsert: (id, payload) => Promise.resolve(void payloadsById.set(id, payload)),
    find: (id) => Promise.resolve(payloadsById.get(id)),
    findByUid: (uid) => findByField('uid', uid),
    findByUserCode: (userCode) => findByField('userCode', userCode),
    consume: (id) => {
      const payload = payloadsById.get(id);
      if (payload) payload.consumed = Math.floor(Date.now() / SECOND_MS);
      return Promise.resolve();
    },
    destroy: (id) => Promise.resolve(void payloadsById.delete(id)),
    revokeByGrantId: (grantId) => {
      for (const [id, payload] of payloadsById) if (payload.grantId === grantId) payloadsById.delete(id);
      return Promise.resolve();
    },
  };
}
