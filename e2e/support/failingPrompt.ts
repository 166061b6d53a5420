/** The API that playwright.config.ts starts hands this prompt to the failing fake generator. */
export const FAILING_PROMPT = 'Weekend sale that the generator fails to make';
