import type { z } from 'zod';

/** Who may call: `public` needs no login, and `anyone` includes a guest's anonymous sign-in. */
export type Access = 'public' | 'anyone' | 'signed-in' | 'member' | 'pro';

/** One Cloud Function's contract, shared by the app and the server. */
export interface Call<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
  Who extends Access = Access,
> {
  name: string;
  access: Who;
  input: Input;
  output: Output;
  timeoutSeconds?: number;
}

export function defineCall<Input extends z.ZodType, Output extends z.ZodType, Who extends Access>(
  call: Call<Input, Output, Who>,
): Call<Input, Output, Who> {
  return call;
}
