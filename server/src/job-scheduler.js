import { MINUTE_MS } from './time.js';

/** Runs each job every minute. A job is an idempotent `async (context)`, so instances need no coordination. */
export function startJobScheduler(jobs, context) {
  let currentRun = Promise.resolve();

  async function runEachJob() {
    for (const job of jobs) {
      try {
        await job(context);
      } catch (error) {
        context.logger.error({ error, job: job.name }, 'job failed');
      }
    }
  }

  function runJobs() {
    currentRun = currentRun.then(runEachJob);
    return currentRun;
  }

  const timer = setInterval(runJobs, MINUTE_MS);

  return {
    runJobs,
    async stop() {
      clearInterval(timer);
      await currentRun;
    },
  };
}
