/** Wraps `action` so that a call made while an earlier one is pending does nothing. */
export function ignoreConcurrentCalls<TArgument>(
  action: (argument: TArgument) => Promise<void>,
): (argument: TArgument) => Promise<void> {
  let isPending = false;
  return async (argument) => {
    if (isPending) {
      return;
    }
    isPending = true;
    try {
      await action(argument);
    } finally {
      isPending = false;
    }
  };
}
