// ─── samlMetadata ────────────────────────────────────────────────────────────
// Reads an identity provider's entity ID, sign-in URL and signing certificates from its SAML metadata.

import { z } from 'zod';

const REDIRECT_BINDING = 'urn:oasis:names:tc:SAML:2.0:bindings:HTTP-Redirect';
const REPEATED_ELEMENTS = ['KeyDescriptor', 'SingleSignOnService', 'X509Certificate'];

const keyDescriptorSchema = z.object({
  use: z.string().default('signing'),
  KeyInfo: z.object({ X509Data: z.object({ X509Certificate: z.array(z.object({ '#text': z.string() })) }) }),
});

const entitySchema = z.object({
  EntityDescriptor: z.object({
    entityID: z.string().min(1),
    IDPSSODescriptor: z.object({
      KeyDescriptor: z.array(keyDescriptorSchema),
      SingleSignOnService: z.array(z.object({ Binding: z.string(), Location: z.string() })),
    }),
  }),
});

/** Keycloak's exported file wraps its one entity. */
const metadataSchema = z.union([
  entitySchema,
  z.object({ EntitiesDescriptor: entitySchema }).transform(({ EntitiesDescriptor }) => EntitiesDescriptor),
]);

interface SamlMetadata {
  entityId: string;
  signInUrl: string;
  certificates: string[];
}

export async function parseSamlMetadata(xml: string): Promise<SamlMetadata> {
  const { XMLParser } = await import('fast-xml-parser');
  const parser = new XMLParser({
    alwaysCreateTextNode: true,
    attributeNamePrefix: '',
    ignoreAttributes: false,
    isArray: (name) => REPEATED_ELEMENTS.includes(name),
    parseTagValue: false,
    removeNSPrefix: true,
  });
  const { entityID, IDPSSODescriptor: descriptor } = metadataSchema.parse(parser.parse(xml)).EntityDescriptor;
  const signInUrl = descriptor.SingleSignOnService.find(({ Binding }) => Binding === REDIRECT_BINDING)?.Location;
  if (signInUrl === undefined) throw new Error(`No SingleSignOnService has Binding ${REDIRECT_BINDING}`);
  const certificates = descriptor.KeyDescriptor.filter(({ use }) => use === 'signing')
    .flatMap(({ KeyInfo }) => KeyInfo.X509Data.X509Certificate)
    .map((certificate) => certificate['#text'].replace(/\s|&#\w+;/g, ''));
  if (certificates.length === 0) throw new Error('No KeyDescriptor has a signing certificate');
  return { entityId: entityID, signInUrl, certificates };
}
