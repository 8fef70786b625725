import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY = new BasicConstraintsExtension(true);
const marker = (oid) => new Extension(oid, false, Uint8Array.of(5, 0));

async function certify(subject, extensions, issuer?) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date(Date.now() - 86_400_000),
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { ...keys, subject, certificate };
}

/** A root, an intermediate and a leaf with the markers that Apple's library looks for. */
export async function createChain() {
  const root = await certify('CN=Root', [AUTHORITY]);
  const intermediate = await certify(
    'CN=Intermediate',
    [AUTHORITY, marker('1.2.840.113635.100.6.2.1')],
    root,
  );
  const leaf = await certify('CN=Leaf', [marker('1.2.840.113635.100.6.11.1')], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    root: Buffer.from(root.certificate.rawData),
    sign: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
