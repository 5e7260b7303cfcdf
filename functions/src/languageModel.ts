interface Prompt {
  instructions: string;
  /** The user's or the statement's text. It is sent as data, apart from the instructions. */
  data: string;
  timeoutMs: number;
}

/** A model that the operator hosts. Callers check its answers, and never trust them. */
export interface LanguageModel {
  /** Null when it fails or runs out of time. */
  complete(prompt: Prompt): Promise<string | null>;
}

/** Speaks the chat-completions protocol to `LANGUAGE_MODEL_URL`. Null when that is not set. */
export function languageModelFrom(
  settings: Record<string, string | undefined>,
): LanguageModel | null {
  const baseURL = settings.LANGUAGE_MODEL_URL;
  if (!baseURL) return null;
  return {
    async complete({ instructions, data, timeoutMs }) {
      const { default: OpenAI } = await import('openai');
      const client = new OpenAI({
        baseURL,
        apiKey: settings.LANGUAGE_MODEL_KEY || 'none',
        maxRetries: 0,
        logLevel: 'off',
      });
      try {
        const answer = await client.chat.completions.create(
          {
            model: settings.LANGUAGE_MODEL_NAME ?? 'default',
            temperature: 0,
            messages: [
              { role: 'system', content: instructions },
              { role: 'user', content: data },
            ],
          },
          { signal: AbortSignal.timeout(timeoutMs) },
        );
        return answer.choices[0]?.message.content ?? null;
      } catch {
        return null;
      }
    },
  };
}
