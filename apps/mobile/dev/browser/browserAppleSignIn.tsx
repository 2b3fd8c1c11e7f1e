import { randomUUID } from 'expo-crypto';

import { sendRequest } from '@/api/client';
import { Button } from '@/components/ui/Button';
import type { AppleCredential, AppleSignInService } from '@/services';

const SUBJECT_KEY = 'dev-apple-subject';

/** Each browser profile is one Apple Account. As with Apple, the name is sent only once. */
async function requestCredential(nonceHash: string): Promise<AppleCredential> {
  const storedSubject = localStorage.getItem(SUBJECT_KEY);
  const subject = storedSubject ?? `robin-${randomUUID().slice(0, 8)}`;
  const { identityToken } = await sendRequest<{ identityToken: string }>({
    method: 'POST',
    url: '/dev/apple/identity-token',
    data: { subject, nonceHash },
  });
  localStorage.setItem(SUBJECT_KEY, subject);
  return {
    identityToken,
    authorizationCode: randomUUID(),
    fullName: storedSubject ? '' : 'Robin Park',
  };
}

function BrowserAppleButton({ onPress }: { onPress: () => void }) {
  return <Button label="Continue with Apple" variant="secondary" onPress={onPress} />;
}

export const browserAppleSignIn: AppleSignInService = {
  Button: BrowserAppleButton,
  requestCredential,
};
