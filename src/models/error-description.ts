import { z } from 'zod';

/** One line that names the cause; for a validation error, the first invalid field. */
export function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    const [issue] = error.issues;
    return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
  }
  return error instanceof Error ? error.message : String(error);
}
