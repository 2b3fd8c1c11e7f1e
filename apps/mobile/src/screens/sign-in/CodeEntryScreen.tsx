import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';

import { useRequestEmailCode, useVerifyEmailCode } from '@/api/account';
import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import { CODE_LENGTH, CodeInput } from '@/components/sign-in/CodeInput';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { triggerHaptic } from '@/components/ui/haptics';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';
import { useCountdown } from '@/hooks/useCountdown';
import type { RootStackScreenProps } from '@/navigation/types';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';

const RESEND_DELAY_SECONDS = 30;

export function CodeEntryScreen({ route }: RootStackScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const inputRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const verifyCode = useVerifyEmailCode();
  const requestCode = useRequestEmailCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const canResend = remainingSeconds === 0 || hasErrorCode(verifyCode.error, 'code_expired');

  function clearCode() {
    inputRef.current?.clear();
    setCode('');
  }

  function handleVerifyError(error: Error) {
    triggerHaptic('error');
    // After any other error the code may still be valid, so it stays for a retry.
    if (hasErrorCode(error, 'code_invalid', 'code_expired')) clearCode();
  }

  function submitCode(completeCode: string) {
    verifyCode.mutate({ email, code: completeCode }, { onError: handleVerifyError });
  }

  function handleCodeChange(newCode: string) {
    setCode(newCode);
    if (newCode === code || verifyCode.isPending) return;
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
    else verifyCode.reset();
  }

  function resendCode() {
    requestCode.mutate(
      { email },
      {
        onSuccess: () => {
          clearCode();
          verifyCode.reset();
          restartCountdown();
          showSuccessToast('New code sent');
        },
        onError: (error) => showErrorToast(getErrorMessage(error)),
      },
    );
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label="Continue"
          disabled={code.length < CODE_LENGTH}
          pending={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
      offlineMessage="Connect to sign in."
      contentStyle={styles.content}
    >
      <IconTile icon="mail" tone="brand" size={64} />
      <View style={styles.section}>
        <AppText role="heading" variant="title">
          Check your email
        </AppText>
        <AppText>
          Enter the {CODE_LENGTH}-digit code we sent to{' '}
          <AppText variant="bodyStrong">{email}</AppText>. It works for 10 minutes.
        </AppText>
      </View>
      <View style={styles.section}>
        <CodeInput inputRef={inputRef} invalid={verifyCode.isError} onChange={handleCodeChange} />
        {verifyCode.isError && <FieldError message={getErrorMessage(verifyCode.error)} />}
        <View style={styles.resendRow}>
          <AppText variant="bodySmall">No email? Check spam.</AppText>
          {canResend ? (
            <Button
              label="Resend code"
              variant="text"
              size="compact"
              color="brand"
              pending={requestCode.isPending}
              onPress={resendCode}
            />
          ) : (
            <AppText variant="bodySmallStrong" color="textTertiary" tabular>
              Resend in {remainingSeconds} s
            </AppText>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen, paddingTop: spacing.sm },
  section: { gap: spacing.sm },
  resendRow: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
