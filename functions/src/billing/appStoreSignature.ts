// ─── appStoreSignature ───────────────────────────────────────────────────────
// Verifies a JWS from the App Store: its x5c certificate chain to the configured root, its signature, and revocation.

import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { DomainError } from '@domain/common/errors';
import { isCertificateRevoked } from './certificateStatus';

/** Apple's root also certifies developers' own keys. Only these extensions identify the App Store's. */
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_OID = '1.2.840.113635.100.6.2.1';

const headerSchema = z.object({ x5c: z.tuple([z.base64(), z.base64(), z.base64()]) });
const payloadSchema = z.looseObject({ signedDate: z.number() });

function decodeCertificate(base64: string): X509Certificate {
  return new X509Certificate(Buffer.from(base64, 'base64'));
}

function verifyCertificate(
  base64: string,
  issuer: X509Certificate,
  requiredOid: string,
  time: number,
): X509Certificate {
  const certificate = decodeCertificate(base64);
  if (!issuer.ca || !certificate.checkIssued(issuer) || !certificate.verify(issuer.publicKey))
    throw new Error(`Certificate ${certificate.subject} is not issued by ${issuer.subject}`);
  const { extensions, notBefore, notAfter } = new ParsedCertificate(new Uint8Array(certificate.raw));
  if (!extensions.some(({ type }) => type === requiredOid))
    throw new Error(`Certificate ${certificate.subject} lacks extension ${requiredOid}`);
  if (time < notBefore.getTime() || time > notAfter.getTime())
    throw new Error(`Certificate ${certificate.subject} is not valid at signedDate ${time}`);
  return certificate;
}

interface SignedPayload {
  payload: unknown;
  leaf: X509Certificate;
  intermediate: X509Certificate;
}

/** Certificates are checked at the payload's `signedDate`, since a restored receipt can outlive them. */
async function verifySignature(jws: string, root: X509Certificate): Promise<SignedPayload> {
  const payload = payloadSchema.parse(decodeJwt(jws));
  const [leafBase64, intermediateBase64] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const intermediate = verifyCertificate(intermediateBase64, root, DEVELOPER_RELATIONS_OID, payload.signedDate);
  const leaf = verifyCertificate(leafBase64, intermediate, RECEIPT_SIGNING_OID, payload.signedDate);
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  return { payload, leaf, intermediate };
}

/** Returns the payload. Without a revocation status it throws `store-unavailable`, after which the sender retries. */
export async function verifySignedPayload(jws: string, rootCertificateBase64: string): Promise<unknown> {
  const root = decodeCertificate(rootCertificateBase64);
  const { payload, leaf, intermediate } = await verifySignature(jws, root).catch((error: unknown) => {
    throw new DomainError('receipt-invalid', `JWS verification failed: ${String(error)}`);
  });
  const revocations = await Promise.all([
    isCertificateRevoked(leaf, intermediate),
    isCertificateRevoked(intermediate, root),
  ]).catch((error: unknown) => {
    throw new DomainError('store-unavailable', `The revocation check failed: ${String(error)}`);
  });
  if (revocations.includes(true)) throw new DomainError('receipt-invalid', 'A certificate of x5c is revoked');
  return payload;
}
