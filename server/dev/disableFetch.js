// Preloaded into a production entry under test, so that its providers reach no host.
globalThis.fetch = async url => {
  throw new Error(`fetch is disabled in this process: ${url}`);
};
