import { getCountry } from 'react-native-localize';

export const region = {
  /** Returns the ISO 3166-1 alpha-2 code of the phone's region. */
  getCountryCode: () => getCountry(),
};
