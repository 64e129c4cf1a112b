import { createHash, randomBytes, randomUUID } from 'node:crypto';

export const cryptoModule = {
  randomUUID,
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
};
