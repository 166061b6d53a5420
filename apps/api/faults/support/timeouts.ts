// These only end a test that hangs. A render has a low priority, so a busy machine slows it most.
export const WAIT_TIMEOUT_MS = 240_000;
export const TEST_TIMEOUT_MS = 300_000;
