import type { z } from 'zod';

/**
 * Returns the parsed value with its unknown fields intact, or undefined when
 * `json` is malformed or does not match `schema`.
 */
export function parseJson<T>(
  json: string,
  schema: z.ZodType<T>,
): T | undefined {
  try {
    const value: unknown = JSON.parse(json);
    return schema.safeParse(value).success ? (value as T) : undefined;
  } catch {
    return undefined;
  }
}
