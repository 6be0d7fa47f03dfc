import { appleAuth } from '@invertase/react-native-apple-authentication';
import { render, screen } from '@testing-library/react-native';

import { createIdentity } from './identity.ios';

jest.mock('@invertase/react-native-apple-authentication', () => {
  const { View } = require('react-native');
  const library = jest.requireActual(
    '@invertase/react-native-apple-authentication',
  );
  const AppleButton = props => <View testID="apple-button" {...props} />;
  AppleButton.Style = library.AppleButton.Style;
  AppleButton.Type = library.AppleButton.Type;
  return { appleAuth: library.appleAuth, AppleButton };
});

const { SignInButton, requestCredential } = createIdentity();

function mockAppleResponse(overrides) {
  jest.spyOn(appleAuth, 'performRequest').mockResolvedValue({
    identityToken: 'apple-jwt',
    nonce: 'raw-nonce',
    authorizationCode: 'code-1',
    fullName: { givenName: 'Demo', familyName: 'Rider' },
    ...overrides,
  });
}

function mockAppleError(code) {
  const error = Object.assign(new Error(`Apple error ${code}`), { code });
  jest.spyOn(appleAuth, 'performRequest').mockRejectedValue(error);
}

it('returns the Apple credential and the display name', async () => {
  mockAppleResponse();

  expect(await requestCredential()).toEqual({
    credential: {
      provider: 'apple',
      identityToken: 'apple-jwt',
      nonce: 'raw-nonce',
      authorizationCode: 'code-1',
    },
    displayName: 'Demo Rider',
  });
});

it('returns no display name on a repeat sign-in', async () => {
  mockAppleResponse({ fullName: { givenName: null, familyName: null } });

  expect((await requestCredential()).displayName).toBeNull();
});

it('omits a null authorization code', async () => {
  mockAppleResponse({ authorizationCode: null });

  const { credential } = await requestCredential();

  expect(credential.authorizationCode).toBeUndefined();
});

it('returns null when the rider cancels', async () => {
  mockAppleError('1001');

  expect(await requestCredential()).toBeNull();
});

it('rejects when the request fails', async () => {
  mockAppleError('1004');

  await expect(requestCredential()).rejects.toThrow('Apple error 1004');
});

it('rejects a response with no identity token', async () => {
  mockAppleResponse({ identityToken: null });

  await expect(requestCredential()).rejects.toThrow('no identityToken');
});

it.each([
  { isDisabled: false, expectedCallCount: 1 },
  { isDisabled: true, expectedCallCount: 0 },
])(
  'forwards $expectedCallCount presses when isDisabled is $isDisabled',
  async ({ isDisabled, expectedCallCount }) => {
    const onPress = jest.fn();
    await render(<SignInButton onPress={onPress} isDisabled={isDisabled} />);

    screen.getByTestId('apple-button').props.onPress();

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
