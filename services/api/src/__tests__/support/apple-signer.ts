import { KeyObject, webcrypto } from 'node:crypto';

import {
  AuthorityInfoAccessExtension,
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import jwt from 'jsonwebtoken';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

const mark = (oid) => new Extension(oid, false, ASN1_NULL);

async function issue(name, issuer, extensions) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: `CN=${issuer?.name ?? name}`,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2049-01-01'),
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      extensions,
    },
    webcrypto,
  );
  return { name, keys, der: Buffer.from(certificate.rawData) };
}

/** A made-up certificate chain of the shape that Apple signs with. */
export async function appleSigner(ocspUrl) {
  const authority = new BasicConstraintsExtension(true, undefined, true);
  const ocsp = new AuthorityInfoAccessExtension({ ocsp: ocspUrl });
  const root = await issue('Root', null, [authority]);
  const middle = await issue('Middle', root, [authority, ocsp, mark(INTERMEDIATE_MARK)]);
  const leaf = await issue('Leaf', middle, [ocsp, mark(LEAF_MARK)]);

  const header = {
    alg: 'ES256',
    x5c: [leaf, middle, root].map(({ der }) => der.toString('base64')),
  };
  const key = KeyObject.from(leaf.keys.privateKey);
  return { root: root.der, sign: (payload) => jwt.sign(payload, key, { header }) };
}
