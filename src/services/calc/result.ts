export interface Invalid {
  status: 'invalid';
  reason: string;
  /** How to mend it, where the reason alone would not say. */
  hint?: string;
}

/** What every reader and formula returns: not enough input yet, a refusal, or the answer. */
export type Result<T> = { status: 'incomplete' } | Invalid | { status: 'ok'; value: T };

export const incomplete = { status: 'incomplete' } as const;

export const invalid = (reason: string, hint?: string): Invalid => ({
  status: 'invalid',
  reason,
  hint,
});

export const ok = <T>(value: T): Result<T> => ({ status: 'ok', value });

export const andThen = <T, U>(result: Result<T>, next: (value: T) => Result<U>): Result<U> =>
  result.status === 'ok' ? next(result.value) : result;

export const answerOf = <T>(result: Result<T>): T | null =>
  result.status === 'ok' ? result.value : null;

export const reasonOf = (result: Result<unknown>): string | undefined =>
  result.status === 'invalid' ? result.reason : undefined;

/** Adds to a refusal how to mend it. */
export const withHint = <T>(result: Result<T>, hint: () => string | null | undefined): Result<T> =>
  result.status === 'invalid' ? { ...result, hint: hint() ?? undefined } : result;
