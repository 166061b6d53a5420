import { constants, getPriority, setPriority } from 'node:os';

/**
 * Lets the API's event loop run first. On Linux, this applies to the calling thread and to the
 * threads and processes that it starts later. Raising a lower priority would need privileges.
 */
export function lowerPriority(): void {
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
}
