import { HttpError } from '../HttpError.js';

// Reasoning models spend part of this budget before they answer.
const MAX_COMPLETION_TOKENS = 2000;

/** `reason` is logged, so it must not quote the prompt or the answer. */
export function createNoSuggestionError(reason) {
  return new HttpError(422, 'NO_RELIABLE_SUGGESTION', reason, {
    cause: new Error(reason),
  });
}

function parseCompletion({ choices: [choice] }) {
  if (choice.message.refusal) {
    throw createNoSuggestionError('The AI model refused the request.');
  }
  if (choice.finish_reason !== 'stop') {
    throw createNoSuggestionError(
      `The completion ended with finish_reason ${choice.finish_reason}.`,
    );
  }
  return JSON.parse(choice.message.content);
}

/** The client of an OpenAI-compatible chat completions endpoint. */
export function createAiProvider({ baseUrl, model, apiKey, timeoutMs }) {
  async function fetchCompletion({ instructions, input, answerSchema }) {
    const response = await fetch(`${baseUrl}/chat/completions`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${apiKey}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({
        model,
        store: false,
        max_completion_tokens: MAX_COMPLETION_TOKENS,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: JSON.stringify(input) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'answer', strict: true, schema: answerSchema },
        },
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      throw createNoSuggestionError(
        `The AI provider answered with status ${response.status}.`,
      );
    }
    return response.json();
  }

  /** Returns the parsed answer. Not every provider enforces `answerSchema`, so the caller validates it. */
  async function requestAnswer(prompt) {
    try {
      return parseCompletion(await fetchCompletion(prompt));
    } catch (error) {
      // A SyntaxError's message quotes the answer, so only the error's name is kept.
      throw error instanceof HttpError
        ? error
        : createNoSuggestionError(
            `The AI request failed with ${error.cause?.code ?? error.name}.`,
          );
    }
  }

  return { requestAnswer };
}
