import { sendRequest } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import type { SignInResponse } from '@/api/generated';
import { showErrorToast } from '@/components/ui/toasts';
import { startSession } from '@/state/sessionStore';

import { OptionSection } from './OptionSection';

const TEST_LOGINS = [
  { value: 'new', label: 'New account' },
  { value: 'free', label: 'Free' },
  { value: 'premium', label: 'Premium' },
  { value: 'moderator', label: 'Moderator' },
];

async function signInAs(login: string): Promise<void> {
  try {
    const request = { method: 'POST', url: '/dev/sign-in', data: { login } };
    await startSession(await sendRequest<SignInResponse>(request));
  } catch (error) {
    showErrorToast(getErrorMessage(error));
  }
}

export function TestLoginSection({ closeMenu }: { closeMenu: (afterClose: () => void) => void }) {
  return (
    <OptionSection
      title="Sign in as"
      options={TEST_LOGINS}
      onSelect={(login) => closeMenu(() => signInAs(login))}
    />
  );
}
