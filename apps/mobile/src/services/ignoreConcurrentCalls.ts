/** Wraps `action` so that a call made while an earlier one is pending does nothing. */
export function ignoreConcurrentCalls<Argument>(
  action: (argument: Argument) => Promise<void>,
): (argument: Argument) => Promise<void> {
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
