const VALID_ANSWER = {
  forkPsi: 82,
  forkRebound: 7,
  forkLsc: 4,
  shockPsi: 175,
  shockRebound: 6,
  shockLsc: 3,
};

function createCompletionResponder({
  content = null,
  refusal = null,
  finishReason = 'stop',
}) {
  const message = { role: 'assistant', content, refusal };
  return response =>
    response.json({
      object: 'chat.completion',
      choices: [{ index: 0, finish_reason: finishReason, message }],
    });
}

/** Each responder writes one kind of provider answer to an Express response. */
export const RESPONDERS_BY_MODE = {
  valid: createCompletionResponder({ content: JSON.stringify(VALID_ANSWER) }),
  outOfRange: createCompletionResponder({
    content: JSON.stringify({ ...VALID_ANSWER, forkPsi: 300 }),
  }),
  refusal: createCompletionResponder({ refusal: 'I cannot help with that.' }),
  truncated: createCompletionResponder({
    content: '{"forkPsi":8',
    finishReason: 'length',
  }),
  malformed: createCompletionResponder({ content: 'Try about 82 psi.' }),
  overloaded: response =>
    response.status(503).json({ error: { code: 'server_is_overloaded' } }),
  timeout: () => {},
};
