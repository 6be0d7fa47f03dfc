import { HttpError } from '../../HttpError.js';
import { consumeAiQuota } from '../../repositories/aiUsage.js';
import { runUserTransaction } from '../userTransaction.js';
import { buildPrompt } from './buildPrompt.js';
import { parseAnswer } from './parseAnswer.js';
import { resolvePositions } from './positions.js';

/** A request counts whatever its outcome, because the provider bills it either way. */
async function enforceQuota(pool, userId, dailyQuota) {
  const isWithinQuota = await runUserTransaction(pool, userId, client =>
    consumeAiQuota(client, userId, dailyQuota),
  );
  if (!isWithinQuota) {
    throw new HttpError(
      429,
      'AI_QUOTA_EXCEEDED',
      `The limit is ${dailyQuota} AI requests per UTC day.`,
    );
  }
}

export async function suggestSettings(
  { pool, config, providers, catalogCache },
  userId,
  suggestionRequest,
) {
  if (!providers.ai) {
    throw new HttpError(
      409,
      'AI_NOT_CONFIGURED',
      'This server has no AI provider.',
    );
  }
  await enforceQuota(pool, userId, config.ai.dailyQuota);
  const catalog = await catalogCache.getCatalog();
  const positions = resolvePositions(suggestionRequest, catalog);
  const answer = await providers.ai.requestAnswer(
    buildPrompt(suggestionRequest, positions),
  );
  return parseAnswer(answer, positions);
}
