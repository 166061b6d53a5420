/** Wraps `action` so that its calls never overlap: each starts when the previous one has settled. */
export function serializeCalls<TArgument>(
  action: (argument: TArgument) => Promise<void>,
): (argument: TArgument) => Promise<void> {
  let previousCall: Promise<unknown> = Promise.resolve();
  return (argument) => {
    const call = previousCall.then(() => action(argument));
    previousCall = Promise.allSettled([call]);
    return call;
  };
}
