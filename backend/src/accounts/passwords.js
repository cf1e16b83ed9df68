import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// 16 MB a hash, repeated five times, so that a burst of sign-ins stays small in memory.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTES = 16;
const KEY_BYTES = 32;

// Keyboards differ in whether "é" is one code point or two.
const deriveKey = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, cost);

/** The hash carries its own cost, so the cost can be raised without locking anyone out. */
export async function hashPassword(password) {
  const salt = randomBytes(SALT_BYTES).toString('hex');
  const key = await deriveKey(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('hex')].join('$');
}

export async function matchesHash(password, hash) {
  const [, N, r, p, salt, key] = hash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  return timingSafeEqual(await deriveKey(password, salt, cost), Buffer.from(key, 'hex'));
}
