import { useSignInWithApple } from '@/api/appleSignIn';
import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/toasts';
import type { AppleSignInService } from '@/services';

export function AppleSignIn({ service }: { service: AppleSignInService }) {
  const signIn = useSignInWithApple(service);

  function startSignIn() {
    signIn.mutate(undefined, { onError: (error) => showErrorToast(getErrorMessage(error)) });
  }

  // Apple's button has no pending state.
  return signIn.isPending ? (
    <Button label="Signing in with Apple" variant="secondary" pending onPress={startSignIn} />
  ) : (
    <service.Button onPress={startSignIn} />
  );
}
