// ─── useSsoDomainLookup ──────────────────────────────────────────────────────
// Finds whether an email's domain uses company SSO. The response does not reveal which accounts exist.

import { ssoDomainSchema } from '@domain/sso/ssoConnection';
import { useServices } from '@/context/ServicesContext';
import { callFunction } from '@/services/common/requests';

/** The lookup resolves to the domain, or to null. It is only a hint, so a failure also gives null. */
export function useSsoDomainLookup(): (email: string) => Promise<string | null> {
  const { firebase } = useServices();
  return async (email) => {
    try {
      return (await callFunction(firebase, 'checkSsoDomain', { domain: ssoDomainSchema.parse(email) })).ssoDomain;
    } catch {
      return null;
    }
  };
}
