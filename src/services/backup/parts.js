// From format 2 on, a backup is a row of parts, each followed by its SHA-256.
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Problem } from '../../rules/problems';

export const DIGEST_BYTES = 32;

// A digest needs its bytes in memory, so a part is hashed in pieces, and then the pieces' hashes.
const PIECE_BYTES = 2 ** 20;

const sha256 = async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));

/** Hands each piece of a part to `write`, and resolves to the part's digest. */
export async function streamPart(reader, { offset, size }, write, onProgress = () => {}) {
  const pieces = Math.ceil(size / PIECE_BYTES);
  const digests = new Uint8Array(pieces * DIGEST_BYTES);
  for (let index = 0; index < pieces; index += 1) {
    const start = index * PIECE_BYTES;
    const piece = await reader.read(offset + start, Math.min(PIECE_BYTES, size - start));
    const [pieceDigest] = await Promise.all([sha256(piece), write(piece)]);
    digests.set(pieceDigest, index * DIGEST_BYTES);
    await onProgress(start / size);
  }
  return sha256(digests);
}

export const writePart = async (reader, write, onProgress) =>
  write(await streamPart(reader, { offset: 0, size: reader.size }, write, onProgress));

export async function checkPart(reader, part, write = () => {}, onProgress) {
  const end = part.offset + part.size;
  if (end + DIGEST_BYTES > reader.size) throw new Problem('backupCutOff');
  const found = await streamPart(reader, part, write, onProgress);
  const stated = await reader.read(end, DIGEST_BYTES);
  if (found.some((byte, index) => byte !== stated[index])) throw new Problem('backupDamaged');
}
