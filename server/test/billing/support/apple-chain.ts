import {KeyObject, sign, webcrypto} from 'node:crypto';
import {
  BasicConstraintsExtension,
  cryptoProvider,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';

cryptoProvider.set(webcrypto);

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const appleMark = oid => new Extension(oid, false, new Uint8Array([5, 0]));

export const encodePart = part => Buffer.from(JSON.stringify(part)).toString('base64url');

async function issue(subject, extensions, issuer?) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  });
  return {keys, certificate, der: Buffer.from(certificate.rawData)};
}

/** Three certificates shaped like Apple's, which its real verifier accepts once the root is trusted. */
export async function makeAppleChain() {
  const authority = new BasicConstraintsExtension(true);
  const root = await issue('CN=Test root', [authority]);
  const middle = await issue(
    'CN=Test CA',
    [authority, appleMark('1.2.840.113635.100.6.2.1')],
    root,
  );
  const leaf = await issue('CN=Test signer', [appleMark('1.2.840.113635.100.6.11.1')], middle);
  const x5c = [leaf, middle, root].map(({der}) => der.toString('base64'));
  const key = KeyObject.from(leaf.keys.privateKey);
  return {
    root: root.der,
    sign(payload) {
      const input = `${encodePart({alg: 'ES256', x5c})}.${encodePart(payload)}`;
      const signature = sign('sha256', Buffer.from(input), {key, dsaEncoding: 'ieee-p1363'});
      return `${input}.${signature.toString('base64url')}`;
    },
  };
}
