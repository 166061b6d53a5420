import { z } from 'zod';

export type LanguageModelOptions = {
  /** The address of a llama.cpp or Ollama server, with or without `/v1`. */
  url: string;
  /** Ollama requires it. llama.cpp answers with the model that it has loaded. */
  modelName?: string;
  timeoutMs: number;
};

export type CompletionRequest = { systemMessage: string; userMessage: string; seed: number };

const MAX_TOKEN_COUNT = 2048;

const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The message of a SyntaxError quotes `text`, which must stay out of the log.
    throw new Error('The language model server responded with invalid JSON');
  }
}

/** Rejects on a timeout, on a status other than 2xx, and on a reply that `replySchema` refuses. */
export async function requestCompletion<Reply>(
  { url, modelName, timeoutMs }: LanguageModelOptions,
  { systemMessage, userMessage, seed }: CompletionRequest,
  replySchema: z.ZodType<Reply>,
): Promise<Reply> {
  const schema = z.toJSONSchema(replySchema);
  const response = await fetch(`${url.replace(/(\/v1)?\/?$/, '')}/v1/chat/completions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      model: modelName,
      messages: [
        // The servers constrain sampling with the schema, but do not show it to the model.
        { role: 'system', content: `${systemMessage}\nJSON schema: ${JSON.stringify(schema)}` },
        { role: 'user', content: userMessage },
      ],
      // Ollama ignores a schema that is not nested like this.
      response_format: { type: 'json_schema', json_schema: { name: 'reply', schema } },
      max_tokens: MAX_TOKEN_COUNT,
      seed,
      stream: false,
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The language model server responded with status ${response.status}`);
  }
  const [choice] = completionSchema.parse(parseJson(body)).choices;
  return replySchema.parse(parseJson(choice.message.content));
}
