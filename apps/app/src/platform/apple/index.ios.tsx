import * as Apple from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import type { AppleButtonProps } from './types';

export function AppleButton({ dark, getNonce, onCredential, onError }: AppleButtonProps): ReactNode {
  async function signIn(): Promise<void> {
    const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
      nonce: await getNonce(),
      requestedScopes: [Apple.AppleAuthenticationScope.FULL_NAME, Apple.AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error('Apple gave no identity token');
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    await onCredential({ identityToken, authorizationCode: authorizationCode ?? undefined, name });
  }

  return (
    <Apple.AppleAuthenticationButton
      testID="apple-sign-in"
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        dark ? Apple.AppleAuthenticationButtonStyle.WHITE : Apple.AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={3}
      style={{ height: 48 }}
      onPress={() =>
        signIn().catch((error: { code?: string }) => {
          if (error.code !== 'ERR_REQUEST_CANCELED') onError(error);
        })
      }
    />
  );
}
