/** The `code` of a native module's rejection. */
export function getErrorCode(error: unknown): string | undefined {
  return (error as { code?: string } | undefined)?.code;
}
