// The app shows a missing key as its own text. In a test, it is an error.
jest.mock('../src/i18n', () => {
  const { t } = jest.requireActual('../src/i18n');
  return {
    t(key, options) {
      const text = t(key, options);
      if (text === key) {
        throw new Error(`Translation key ${key} is missing from src/i18n/en`);
      }
      return text;
    },
  };
});
