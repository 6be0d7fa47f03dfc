import {
  GoogleSignin,
  GoogleSigninButton,
} from '@react-native-google-signin/google-signin';
import { StyleSheet } from 'react-native';

function SignInButton({ onPress, isDisabled }) {
  return (
    <GoogleSigninButton
      color={GoogleSigninButton.Color.Light}
      size={GoogleSigninButton.Size.Wide}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    />
  );
}

/** Google Sign-In. `requestCredential` resolves to null when the rider cancels. */
export function createIdentity({ googleWebClientId }) {
  async function requestCredential() {
    GoogleSignin.configure({ webClientId: googleWebClientId });
    await GoogleSignin.hasPlayServices();
    // Without signOut, signIn reuses the previous account and shows no chooser.
    await GoogleSignin.signOut();
    const { type, data } = await GoogleSignin.signIn();
    if (type === 'cancelled') {
      return null;
    }
    if (!data.idToken) {
      throw new Error('Google Sign-In returned no idToken.');
    }
    return {
      credential: { provider: 'google', identityToken: data.idToken },
      displayName: data.user.name,
    };
  }

  return { SignInButton, requestCredential };
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 54 },
});
