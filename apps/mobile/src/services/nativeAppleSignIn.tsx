import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, useTheme } from '@/theme';

import type { AppleCredential, AppleSignInService } from './types';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestCredential(nonceHash: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: nonceHash,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('signInAsync returned no identityToken or no authorizationCode');
    }
    return { identityToken, authorizationCode, fullName: fullName ? formatFullName(fullName) : '' };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

function NativeAppleButton({ onPress }: { onPress: () => void }) {
  const buttonStyle = useTheme().isDark
    ? AppleAuthenticationButtonStyle.WHITE
    : AppleAuthenticationButtonStyle.WHITE_OUTLINE;

  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={buttonStyle}
      cornerRadius={BUTTON_HEIGHT / 2}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: BUTTON_HEIGHT },
});

export const nativeAppleSignIn: AppleSignInService = {
  Button: NativeAppleButton,
  requestCredential,
};
