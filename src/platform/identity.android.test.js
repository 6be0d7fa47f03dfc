import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createIdentity } from './identity.android';

jest.mock('@react-native-google-signin/google-signin', () => {
  const { Pressable } = require('react-native');
  const GoogleSigninButton = props => <Pressable role="button" {...props} />;
  GoogleSigninButton.Color = { Light: 'light' };
  GoogleSigninButton.Size = { Wide: 1 };
  return {
    GoogleSigninButton,
    GoogleSignin: {
      configure: jest.fn(),
      hasPlayServices: jest.fn(),
      signIn: jest.fn(),
      signOut: jest.fn(),
    },
  };
});

const { SignInButton, requestCredential } = createIdentity({
  googleWebClientId: 'web-client',
});

beforeEach(() => {
  jest.clearAllMocks();
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'google-jwt', user: { name: 'Demo rider A' } },
  });
});

it('returns the Google credential and the display name', async () => {
  expect(await requestCredential()).toEqual({
    credential: { provider: 'google', identityToken: 'google-jwt' },
    displayName: 'Demo rider A',
  });
});

it('requests the token for the web client id', async () => {
  await requestCredential();

  expect(GoogleSignin.configure).toHaveBeenCalledWith({
    webClientId: 'web-client',
  });
});

it('signs the previous Google account out before signing in', async () => {
  await requestCredential();

  const [signOutOrder] = GoogleSignin.signOut.mock.invocationCallOrder;
  const [signInOrder] = GoogleSignin.signIn.mock.invocationCallOrder;
  expect(signOutOrder).toBeLessThan(signInOrder);
});

it('returns null when the rider cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await requestCredential()).toBeNull();
});

it('rejects when Play services are missing', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(
    new Error('No Play services'),
  );

  await expect(requestCredential()).rejects.toThrow('No Play services');
});

it('rejects a response with no ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken: null },
  });

  await expect(requestCredential()).rejects.toThrow('no idToken');
});

it('forwards a button press', async () => {
  const onPress = jest.fn();
  await render(<SignInButton onPress={onPress} />);

  await fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('disables the button when isDisabled is set', async () => {
  await render(<SignInButton isDisabled />);

  expect(screen.getByRole('button')).toBeDisabled();
});
