import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import type { Keychain } from './types';

/** About 0.25 s on Hermes. Each hash stores its own count, so this can rise. */
const ITERATION_COUNT = 5000;
const SALT_BYTE_COUNT = 16;

export interface PasscodeHash {
  salt: string;
  hash: string;
  iterationCount: number;
  /** Lets the lock screen submit on the last digit. */
  digitCount: number;
}

async function deriveHash(passcode: string, salt: string, iterationCount: number): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, passcode, hexToBytes(salt), { c: iterationCount }));
}

export async function savePasscodeHash(keychain: Keychain, passcode: string): Promise<void> {
  const salt = bytesToHex(randomBytes(SALT_BYTE_COUNT));
  const passcodeHash: PasscodeHash = {
    salt,
    hash: await deriveHash(passcode, salt, ITERATION_COUNT),
    iterationCount: ITERATION_COUNT,
    digitCount: passcode.length,
  };
  await keychain.setSecret('passcode', JSON.stringify(passcodeHash));
}

/** Resolves to null when no passcode is set, and rejects when the keychain cannot be read. */
export async function readPasscodeHash(keychain: Keychain): Promise<PasscodeHash | null> {
  const json = await keychain.getSecret('passcode');
  return json === null ? null : JSON.parse(json);
}

export async function matchesHash(passcode: string, expected: PasscodeHash): Promise<boolean> {
  return (await deriveHash(passcode, expected.salt, expected.iterationCount)) === expected.hash;
}
