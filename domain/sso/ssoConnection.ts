// ─── ssoConnection ───────────────────────────────────────────────────────────
// The settings that connect a workspace to its identity provider, and the state of that setup.

import * as z from '../common/zod';

export const SSO_PROTOCOLS = ['oidc', 'saml'] as const;
export const MAX_METADATA_FILE_BYTES = 200_000;
/** The duration of a session's access to an SSO workspace after the provider's last confirmation of the user. */
export const SSO_CONFIRMATION_LIFETIME_DAYS = 7;

function extractDomain(input: string): string {
  return input
    .trim()
    .toLowerCase()
    .replace(/^[a-z]+:\/\//, '')
    .replace(/[/?#].*/, '')
    .replace(/^.*@|^www\./, '')
    .replace(/\.?(:\d+)?$/, '');
}

/** Accepts a domain, an email address or a URL. */
export const ssoDomainSchema = z
  .string()
  .max(2048, { error: 'sso-domain-invalid', abort: true })
  .overwrite(extractDomain)
  .max(253, { error: 'sso-domain-invalid', abort: true })
  .regex(/^([a-z\d]([a-z\d-]{0,61}[a-z\d])?\.)+[a-z][a-z\d-]{1,62}$/, 'sso-domain-invalid');

const providerUrlSchema = z.url({ protocol: /^https?$/ });

export const ssoConnectionInputSchema = z
  .object({
    protocol: z.enum(SSO_PROTOCOLS),
    domain: ssoDomainSchema,
    /** The URL of the metadata, or an entity ID or OIDC issuer that is a URL. Unused with `metadataFile`. */
    metadataUrl: z.string().trim().max(2048, 'sso-url-invalid'),
    /** For a SAML provider that publishes its metadata at no URL. */
    metadataFile: z
      .object({ name: z.string().max(255), xml: z.string().max(MAX_METADATA_FILE_BYTES, 'sso-metadata-file-invalid') })
      .nullable()
      .default(null),
    clientId: z.string().trim().max(512, 'sso-client-id-required'),
    /** Empty keeps the stored secret, if `metadataUrl` and `clientId` are unchanged. */
    clientSecret: z.string().trim().max(2048, 'sso-client-secret-required'),
  })
  .overwrite((connection) => (connection.protocol === 'saml' ? connection : { ...connection, metadataFile: null }))
  .refine(
    ({ metadataUrl, metadataFile }) => metadataFile !== null || providerUrlSchema.safeParse(metadataUrl).success,
    {
      path: ['metadataUrl'],
      error: 'sso-url-invalid',
    },
  )
  .refine(({ protocol, clientId }) => protocol !== 'oidc' || clientId !== '', {
    path: ['clientId'],
    error: 'sso-client-id-required',
  });

export type SsoConnectionInput = z.output<typeof ssoConnectionInputSchema>;

export interface SsoSetup {
  /** The OIDC redirect URI, and the SAML assertion consumer URL and audience. */
  callbackUrl: string;
  /** The last saved connection. */
  connection: Omit<SsoConnectionInput, 'clientSecret'> | null;
  isDomainVerified: boolean;
  /** Whether the caller's session has passed a test sign-in with `connection`. */
  isTested: boolean;
  /** Whether members sign in with `connection`, and not with an earlier one or a password. */
  isActive: boolean;
}

/** The DNS TXT record that proves that the workspace's admin controls `domain`. */
export function getVerificationRecord(workspaceId: string, domain: string): { name: string; value: string } {
  return { name: `_halyard.${domain}`, value: `halyard-verification=${workspaceId}` };
}

/** A subdomain of `domain` does not count. */
export function isEmailInDomain(email: string, domain: string): boolean {
  return email.toLowerCase().endsWith(`@${domain}`);
}
