const BACKGROUND_WORKER_OPTIONS = { pollingIntervalSeconds: 10 };

/** Calls `handleJob(context, data)` for each job of `queue`. A job that throws is retried. */
export function startWorker(
  context,
  queue,
  handleJob,
  options = BACKGROUND_WORKER_OPTIONS,
) {
  return context.jobQueue.work(queue, options, ([job]) =>
    handleJob(context, job.data),
  );
}
