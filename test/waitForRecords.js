import { waitFor } from '@testing-library/react-native';

/** Waits until the account's records of `type` on the server match `expectedRecords`, and fails if they never do. */
export function waitForRecords(account, type, expectedRecords) {
  return waitFor(() =>
    expect(account.listRecords(type)).toMatchObject(expectedRecords),
  );
}
