const MAX_PROMISE_CHAIN_LENGTH = 500;

/** Runs pending promise callbacks. Uses no timer, so it also works while timers are frozen. */
export async function flushPromises() {
  for (let index = 0; index < MAX_PROMISE_CHAIN_LENGTH; index++) {
    await Promise.resolve();
  }
}
