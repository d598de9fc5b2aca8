// ─── appStore ────────────────────────────────────────────────────────────────
// A generated certificate chain in the App Store's form, and payloads signed with it.

import { KeyObject, randomUUID, sign, webcrypto } from 'node:crypto';
import * as ocsp from '@peculiar/asn1-ocsp';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import { AlgorithmIdentifier } from '@peculiar/asn1-x509';
import {
  AuthorityInfoAccessExtension,
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';
import { DAY_MS } from '@domain/common/durations';
import { createAppStoreVerifier } from '@functions/billing/appStoreVerifier';
import { readSettings } from '@functions/settings';

const BUNDLE_ID = 'app.halyard.chat';
const ECDSA_SHA256_OID = '1.2.840.10045.4.3.2';
const ASN1_NULL = new Uint8Array([5, 0]);

async function createCertificate({
  name,
  issuer,
  oid,
  isAuthority,
  ocspUrl,
  notAfter = new Date(Date.now() + DAY_MS),
}) {
  const keys = await webcrypto.subtle.generateKey({ name: 'ECDSA', namedCurve: 'P-256' }, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      notBefore: new Date(Date.now() - DAY_MS),
      notAfter,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
      extensions: [
        new BasicConstraintsExtension(isAuthority),
        ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
        ...(ocspUrl ? [new AuthorityInfoAccessExtension({ ocsp: [ocspUrl] })] : []),
      ],
    },
    webcrypto,
  );
  return { certificate, keys, base64: certificate.toString('base64') };
}

/** `overrides.intermediate` and `overrides.leaf` change the options of those certificates. */
export async function createTestAppStore(overrides = {}) {
  const root = await createCertificate({ name: 'Root', isAuthority: true });
  const intermediate = await createCertificate({
    name: 'Intermediate',
    issuer: root,
    oid: '1.2.840.113635.100.6.2.1',
    isAuthority: true,
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    name: 'Leaf',
    issuer: intermediate,
    oid: '1.2.840.113635.100.6.11.1',
    isAuthority: false,
    ...overrides.leaf,
  });
  const signPayload = (payload) =>
    new SignJWT({ signedDate: Date.now(), ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] })
      .sign(leaf.keys.privateKey);
  return {
    chain: { root, intermediate, leaf },
    verifier: createAppStoreVerifier(() =>
      readSettings('appStore', { APP_STORE_ROOT_CERTIFICATE: root.base64, IOS_BUNDLE_ID: BUNDLE_ID }),
    ),
    signReceipt: async (transaction) => ({
      store: 'appStore',
      productId: 'plus_monthly',
      token: await signPayload(transaction),
    }),
    signNotification: async (transaction, renewal, notificationType) => {
      const data = {
        signedTransactionInfo: transaction && (await signPayload(transaction)),
        signedRenewalInfo: renewal && (await signPayload(renewal)),
      };
      return { query: {}, body: { signedPayload: await signPayload({ data, notificationType }) } };
    },
  };
}

export function buildAppStoreTransaction(fields = {}) {
  const transactionId = randomUUID();
  return {
    transactionId,
    originalTransactionId: transactionId,
    bundleId: BUNDLE_ID,
    environment: 'Production',
    inAppOwnershipType: 'PURCHASED',
    productId: 'ai_credits_50',
    purchaseDate: Date.now(),
    ...fields,
  };
}

/** The OCSP response to `requestBytes`. `status` is `good`, `revoked` or `unknown`. */
export function buildOcspResponse(requestBytes, { signer, status, nextUpdate = new Date(Date.now() + DAY_MS) }) {
  const [{ reqCert: certID }] = AsnConvert.parse(requestBytes, ocsp.OCSPRequest).tbsRequest.requestList;
  const certStatus = new ocsp.CertStatus({ [status]: status === 'revoked' ? new ocsp.RevokedInfo() : null });
  const tbsResponseData = new ocsp.ResponseData({
    responderID: new ocsp.ResponderID({ byKey: new ocsp.KeyHash(20) }),
    responses: [new ocsp.SingleResponse({ certID, certStatus, nextUpdate })],
  });
  const signature = sign(
    'sha256',
    Buffer.from(AsnConvert.serialize(tbsResponseData)),
    KeyObject.from(signer.keys.privateKey),
  );
  const response = new ocsp.BasicOCSPResponse({
    tbsResponseData,
    signatureAlgorithm: new AlgorithmIdentifier({ algorithm: ECDSA_SHA256_OID }),
    signature: Uint8Array.from(signature).buffer,
  });
  const responseBytes = new ocsp.ResponseBytes({
    responseType: ocsp.id_pkix_ocsp_basic,
    response: new OctetString(AsnConvert.serialize(response)),
  });
  return Buffer.from(AsnConvert.serialize(new ocsp.OCSPResponse({ responseBytes })));
}
