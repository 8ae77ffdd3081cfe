import type { TestBackend } from './backend';

const FAILED_SIGN_IN_LIMIT = 10;

/** Fails to sign in until the server refuses every further attempt for `email`. */
export async function exhaustSignInAttempts(backend: TestBackend, email: string) {
  for (let attemptIndex = 0; attemptIndex < FAILED_SIGN_IN_LIMIT; attemptIndex += 1) {
    await backend.anonymous.post('/auth/login').send({ email, password: 'wrong' }).expect(401);
  }
}
