import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useRequestEmailCode } from '@/api/account';
import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { triggerHaptic } from '@/components/ui/haptics';

const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email('Enter an email address like you@example.com.')),
});

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }) {
  const requestCode = useRequestEmailCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(
      { email },
      {
        onSuccess: () => onCodeSent(email),
        onError: (error) => {
          triggerHaptic('error');
          setError('email', { message: getErrorMessage(error) });
        },
      },
    );
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        hideLabel
        icon="mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Email me a code"
        pending={requestCode.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
