/**
 * Calls `sendRevocation(context, revocation)`. If that fails, `revocation`
 * becomes a job on `queue`, whose worker makes the same call. The job can
 * outlive the account, so every value in `revocation` must be encrypted.
 */
export async function sendOrQueueRevocation(
  context,
  { queue, sendRevocation, revocation },
) {
  try {
    await sendRevocation(context, revocation);
  } catch (error) {
    context.logger.warn({ queue, stack: error.stack }, 'Grant was not revoked');
    await context.jobQueue.send(queue, revocation);
  }
}
