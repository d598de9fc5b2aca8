// ─── certificateStatus ───────────────────────────────────────────────────────
// Queries a certificate's OCSP responder (RFC 6960) for its revocation status.

import { createHash, verify, X509Certificate } from 'node:crypto';
import { BasicOCSPResponse, CertID, OCSPRequest, OCSPResponse, Request, TBSRequest } from '@peculiar/asn1-ocsp';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import { AlgorithmIdentifier, Certificate } from '@peculiar/asn1-x509';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';

const RESPONDER_URL_PATTERN = /^OCSP - URI:(.+)$/m;
const SHA256_OID = '2.16.840.1.101.3.4.2.1';
const OCSP_SIGNING_OID = '1.3.6.1.5.5.7.3.9';
/** RSA and ECDSA. */
const HASH_NAMES_BY_SIGNATURE_OID: Partial<Record<string, string>> = {
  '1.2.840.113549.1.1.11': 'sha256',
  '1.2.840.113549.1.1.12': 'sha384',
  '1.2.840.113549.1.1.13': 'sha512',
  '1.2.840.10045.4.3.2': 'sha256',
  '1.2.840.10045.4.3.3': 'sha384',
  '1.2.840.10045.4.3.4': 'sha512',
};
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
const CLOCK_TOLERANCE_MS = MINUTE_MS;
const CACHE_LIFETIME_MS = 15 * MINUTE_MS;

/** The time of each certificate's last `good` status, by its fingerprint. */
const confirmationTimes = new Map<string, number>();

function buildCertificateId(certificate: X509Certificate, issuer: X509Certificate): CertID {
  const hashBytes = (bytes: ArrayBuffer): OctetString =>
    new OctetString(Uint8Array.from(createHash('sha256').update(Buffer.from(bytes)).digest()));
  const { issuer: issuerName, serialNumber } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  const { subjectPublicKeyInfo } = AsnConvert.parse(issuer.raw, Certificate).tbsCertificate;
  return new CertID({
    hashAlgorithm: new AlgorithmIdentifier({ algorithm: SHA256_OID, parameters: null }),
    issuerNameHash: hashBytes(AsnConvert.serialize(issuerName)),
    issuerKeyHash: hashBytes(subjectPublicKeyInfo.subjectPublicKey),
    serialNumber,
  });
}

function formatCertificateId({ issuerKeyHash, serialNumber }: CertID): string {
  return [issuerKeyHash.buffer, serialNumber].map((bytes) => Buffer.from(bytes).toString('hex')).join(':');
}

/** The issuer signs a response itself, or delegates that to a certificate that the response includes. */
function isResponseAuthentic(response: BasicOCSPResponse, issuer: X509Certificate): boolean {
  const { tbsResponseDataRaw, signatureAlgorithm, signature, certs = [] } = response;
  const hashName = HASH_NAMES_BY_SIGNATURE_OID[signatureAlgorithm.algorithm];
  if (!hashName || !tbsResponseDataRaw) return false;
  const delegates = certs
    .map((certificate) => new X509Certificate(Buffer.from(AsnConvert.serialize(certificate))))
    .filter(({ keyUsage, validTo }) => keyUsage?.includes(OCSP_SIGNING_OID) && Date.parse(validTo) > Date.now())
    .filter((delegate) => delegate.verify(issuer.publicKey));
  return [issuer, ...delegates].some(({ publicKey }) =>
    verify(hashName, Buffer.from(tbsResponseDataRaw), publicKey, Buffer.from(signature)),
  );
}

async function fetchResponse(url: string, reqCert: CertID): Promise<BasicOCSPResponse> {
  const request = new OCSPRequest({ tbsRequest: new TBSRequest({ requestList: [new Request({ reqCert })] }) });
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/ocsp-request' },
    body: AsnConvert.serialize(request),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
  const { responseStatus, responseBytes } = AsnConvert.parse(await response.arrayBuffer(), OCSPResponse);
  if (!responseBytes) throw new Error(`${url} returned responseStatus ${responseStatus}`);
  return AsnConvert.parse(responseBytes.response, BasicOCSPResponse);
}

/**
 * Rejects without an authentic, current response. `issuer` must have issued `certificate`, which names the responder.
 */
export async function isCertificateRevoked(certificate: X509Certificate, issuer: X509Certificate): Promise<boolean> {
  const url = RESPONDER_URL_PATTERN.exec(certificate.infoAccess ?? '')?.[1];
  const confirmationTime = confirmationTimes.get(certificate.fingerprint256) ?? 0;
  if (url === undefined || Date.now() - confirmationTime < CACHE_LIFETIME_MS) return false;

  const certificateId = buildCertificateId(certificate, issuer);
  const response = await fetchResponse(url, certificateId);
  if (!isResponseAuthentic(response, issuer)) throw new Error(`The response of ${url} has no valid signature`);
  const answer = response.tbsResponseData.responses.find(
    ({ certID }) => formatCertificateId(certID) === formatCertificateId(certificateId),
  );
  if (answer?.certStatus.revoked) return true;
  const expiryTime = (answer?.nextUpdate ?? answer?.thisUpdate)?.getTime() ?? 0;
  if (answer?.certStatus.good === undefined || expiryTime + CLOCK_TOLERANCE_MS < Date.now())
    throw new Error(`${url} returned no current status for certificate ${certificate.subject}`);
  confirmationTimes.set(certificate.fingerprint256, Date.now());
  return false;
}
