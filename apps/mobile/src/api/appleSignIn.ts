import { useMutation } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import type { AppleSignInService } from '@/services';
import { startSession } from '@/state/sessionStore';

import { signInWithApple } from './generated';

/** The mutation also succeeds, without a session, when the user cancels. */
export function useSignInWithApple(service: AppleSignInService) {
  // Apple sends the name only with the first authorization, so a retry needs this copy.
  const fullNameRef = useRef('');

  return useMutation({
    mutationFn: async () => {
      const nonce = randomUUID();
      const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      const credential = await service.requestCredential(nonceHash);
      if (!credential) return;

      const fullName = credential.fullName || fullNameRef.current;
      fullNameRef.current = fullName;
      await startSession(await signInWithApple({ ...credential, fullName, nonce }));
    },
  });
}
