import { box, digest, fromBase64, newKeyPair, seal, toBase64, unbox, unseal } from './crypto';

// Made with OpenSSL's primitives and RFC 9180's key schedule, not with the code that they check.
// This key pair protects nothing.
const CONTEXT = ['known answer'];
const PLAIN = 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=';
const BOXED = 'AWY+gfUUtR1hf5jOzquOSg0BcGg3wJTHc/+eWFEysz2Ck5ppMs2fJ60huqoq46gUfRy/VFbGDhSCod7sSQ==';
const SEALED =
  'AQQiXdR2d3BmfOkP6+3gXAFivSs7A1o3gEKDC0I807/qP/QQOsvo3ywgtjhlliI/vomKsB0eY/Eih1ZLXHi0TfPsLk6CAk4fhhS2jJaEBJk+m4UXryNwRRYwFDQm7GHAV8SHEqWVjwCEofTgqHWaVI+L';
const PAIR = {
  publicKey: 'BHIz/XuDqHzQyxtCeXfHxd6KWHf4Rp94NIrqpDNosivm4qHgLaVwe6Co/QtaDluWGZ5BH8xCasfNeHtVHw6sHr8=',
  privateKey:
    'MIGHAgEAMBMGByqGSM49AgEGCCqGSM49AwEHBG0wawIBAQQglDlfECqkkkzQC8CJOpCIWDYw/JQteREQv5PnyPqaRcChRANCAARyM/17g6h80MsbQnl3x8Xeilh3+EafeDSK6qQzaLIr5uKh4C2lcHugqP0LWg5blhmeQR/MQmrHzXh7VR8OrB6/',
};

/** Whether this device's WebCrypto agrees with everyone else's. If not, it would store what nobody could open. */
export async function givesKnownAnswers(): Promise<boolean> {
  const [key, pair] = await Promise.all([digest(CONTEXT), newKeyPair()]);
  const answers = await Promise.all([
    unbox(key, fromBase64(BOXED), CONTEXT),
    unseal(PAIR, SEALED, CONTEXT),
    box(key, fromBase64(PLAIN), CONTEXT).then((boxed) => unbox(key, boxed, CONTEXT)),
    seal(pair.publicKey, fromBase64(PLAIN), CONTEXT).then((sealed) => unseal(pair, sealed, CONTEXT)),
  ]).catch(() => null);
  const forged = await unbox(key, fromBase64(BOXED), ['another context']).catch(() => null);
  return forged === null && answers !== null && answers.every((answer) => toBase64(answer) === PLAIN);
}
