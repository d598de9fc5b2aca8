// ─── appStoreSignature ───────────────────────────────────────────────────────
// Verifies a JWS from the App Store: its x5c certificate chain to the configured root, and its signature.

import { X509Certificate, type KeyObject } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { DomainError } from '@domain/common/errors';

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

function verifySigningKey(jws: string, root: X509Certificate, time: number): KeyObject {
  const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const issuer = verifyCertificate(intermediate, root, DEVELOPER_RELATIONS_OID, time);
  return verifyCertificate(leaf, issuer, RECEIPT_SIGNING_OID, time).publicKey;
}

/** Returns the payload. Certificates are checked at its `signedDate`, since a restored receipt can outlive them. */
export async function verifySignedPayload(jws: string, rootCertificateBase64: string): Promise<unknown> {
  const root = decodeCertificate(rootCertificateBase64);
  try {
    const payload = payloadSchema.parse(decodeJwt(jws));
    await compactVerify(jws, verifySigningKey(jws, root, payload.signedDate), { algorithms: ['ES256'] });
    return payload;
  } catch (error) {
    throw new DomainError('receipt-invalid', `JWS verification failed: ${String(error)}`);
  }
}
