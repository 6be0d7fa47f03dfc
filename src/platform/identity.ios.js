import {
  appleAuth,
  AppleButton,
} from '@invertase/react-native-apple-authentication';
import { StyleSheet, View } from 'react-native';

const BUTTON_HEIGHT = 54;

// AppleButton has no disabled state, so its container provides one.
function SignInButton({ onPress, isDisabled }) {
  function handlePress() {
    if (!isDisabled) {
      onPress();
    }
  }

  return (
    <View style={[styles.container, isDisabled && styles.disabled]}>
      <AppleButton
        buttonStyle={AppleButton.Style.WHITE}
        buttonType={AppleButton.Type.SIGN_IN}
        cornerRadius={BUTTON_HEIGHT / 2}
        onPress={handlePress}
        style={styles.button}
      />
    </View>
  );
}

/** Apple sends `fullName` on an account's first sign-in only. */
function formatDisplayName(fullName) {
  const nameParts = [fullName?.givenName, fullName?.familyName];
  return nameParts.filter(Boolean).join(' ') || null;
}

async function requestCredential() {
  try {
    // The library generates the nonce, sends its hash and returns the raw value.
    const { identityToken, nonce, authorizationCode, fullName } =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME],
      });
    if (!identityToken) {
      throw new Error('Sign in with Apple returned no identityToken.');
    }
    return {
      credential: {
        provider: 'apple',
        identityToken,
        nonce,
        authorizationCode: authorizationCode ?? undefined,
      },
      displayName: formatDisplayName(fullName),
    };
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Sign in with Apple. `requestCredential` resolves to null when the rider cancels. */
export function createIdentity() {
  return { SignInButton, requestCredential };
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  disabled: { opacity: 0.5, pointerEvents: 'none' },
  button: { width: '100%', height: BUTTON_HEIGHT },
});
