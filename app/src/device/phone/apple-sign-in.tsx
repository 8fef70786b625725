import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as Style,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { useTheme } from '../../ui/theme';
import { RADIUS, TARGET } from '../../ui/tokens';
import type { AppleSignIn } from '../abilities/accounts';

function Button({ onPress }: { onPress: () => void }): ReactNode {
  const { scheme } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === 'dark' ? Style.WHITE : Style.WHITE_OUTLINE}
      cornerRadius={RADIUS.control}
      onPress={onPress}
      style={{ width: '100%', height: TARGET.main }}
    />
  );
}

export const appleSignIn: AppleSignIn = {
  Button,
  async prove(nonce) {
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      if (!identityToken || !authorizationCode) throw new Error('Apple gave no token');
      return { identityToken, authorizationCode };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};
