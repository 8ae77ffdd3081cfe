import type {
  ResetConfirmation,
  ResetRequest,
  SignInRequest,
  SignUpRequest,
} from '@nearwell/shared';
import { useMutation } from '@tanstack/react-query';

import type { Mutation } from './queryClient';
import {
  confirmPasswordReset,
  requestPasswordReset,
  signIn,
  signOut,
  signUp,
} from '../api/endpoints/auth';
import { useServices } from '../services/appServices';
import type { TokenStorage } from '../services/appServices';
import { endSession, startSession } from '../session';

export function useSignUp(): Mutation<void, SignUpRequest> {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async (request: SignUpRequest) => {
      const { token } = await signUp(request);
      await startSession(tokenStorage, token);
    },
  });
}

export function useSignIn(): Mutation<void, SignInRequest> {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: (request: SignInRequest) => signInAndStartSession(tokenStorage, request),
  });
}

/** Fails while offline: the server keeps pushing to this phone until it has ended the session. */
export function useSignOut(): Mutation<void> {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: signOut,
    onSuccess: () => endSession(tokenStorage, { wasEndedByServer: false }),
  });
}

export function useRequestResetCode(): Mutation<void, ResetRequest> {
  return useMutation({ mutationFn: requestPasswordReset });
}

/** Sets the password and signs in with it. It succeeds even if only the sign-in fails. */
export function useResetPassword(): Mutation<void, ResetConfirmation> {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: confirmPasswordReset,
    // The code is spent by now, so an error here would invite a retry that cannot succeed.
    onSuccess: (_result, { email, password }) =>
      signInAndStartSession(tokenStorage, { email, password }).catch(() => undefined),
  });
}

async function signInAndStartSession(
  tokenStorage: TokenStorage,
  request: SignInRequest,
): Promise<void> {
  const { token } = await signIn(request);
  await startSession(tokenStorage, token);
}
