const VALID_ANSWER = {
  forkPsi: 82,
  forkRebound: 7,
  forkLsc: 4,
  shockPsi: 175,
  shockRebound: 6,
  shockLsc: 3,
};
const OUT_OF_RANGE_ANSWER = { ...VALID_ANSWER, forkPsi: 300 };

/** Tests set `server.isAiOutOfRange` for an answer that the app must refuse. */
export const aiRoutes = {
  'POST /ai/suggest': ({ server }) =>
    server.isAiOutOfRange ? OUT_OF_RANGE_ANSWER : VALID_ANSWER,
};
