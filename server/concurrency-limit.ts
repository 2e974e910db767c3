import { ApiError } from './api-error';

type TaskRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a runner that refuses a task while `maxTaskCount` others run. A queue would outlast the client. */
export function createLimitedRunner(maxTaskCount: number): TaskRunner {
  let taskCount = 0;
  return async (task) => {
    if (taskCount >= maxTaskCount) {
      throw new ApiError('server_busy', `route is at its limit of ${maxTaskCount} concurrent requests`);
    }
    taskCount += 1;
    try {
      return await task();
    } finally {
      taskCount -= 1;
    }
  };
}
