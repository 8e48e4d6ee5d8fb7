// expo-crypto on Node.
const { createHash, randomUUID, webcrypto } = require('node:crypto');

module.exports = {
  randomUUID,
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
  digestStringAsync: async (algorithm, text) => createHash('sha256').update(text).digest('hex'),
};
