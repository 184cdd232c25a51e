import { hash, verify } from 'argon2';

// Keyboards can encode the same accented letter in different Unicode forms.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Costs the same with no `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
