/** 'ok', or the reason for which the call was refused. */
export const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error) => error.reason ?? Promise.reject(error),
  );
