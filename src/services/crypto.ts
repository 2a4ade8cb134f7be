import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

export interface CryptoService {
  newId: () => string;
  /** SHA-1 in hex. It finds damage; it is not for secrets. */
  checksum: (text: string) => Promise<string>;
  sha256Base64: (text: string) => Promise<string>;
}

export const expoCrypto: CryptoService = {
  newId: () => randomUUID(),
  checksum: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA1, text),
  sha256Base64: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
};
