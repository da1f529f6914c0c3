/** Returns a function that runs tasks one at a time, in order. A rejection stops no later task. */
export function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queueTail.then(() => task());
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
