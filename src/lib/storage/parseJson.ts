import type { z } from 'zod/v3';

/** Returns null if `json` is null, malformed or does not match `schema`. */
export function parseJson<Value>(schema: z.ZodType<Value>, json: string | null): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
