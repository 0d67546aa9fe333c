/** Messages by field name; nested fields are joined with dots. */
export type FieldErrors = Record<string, string>;

/** A refusal. The server throws it, and the client throws it again on the other side. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export function invalid(fields: FieldErrors): ApiError {
  const message = Object.entries(fields)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join(' ');
  return new ApiError(400, 'invalid_input', message, fields);
}

export const signedOut = (): ApiError => new ApiError(401, 'signed_out', 'Sign in to continue.');

export const forbidden = (): ApiError => new ApiError(403, 'forbidden', "You can't edit this.");

/** Also the answer for what the caller may not see, so that its existence stays private. */
export const notFound = (what: string): ApiError =>
  new ApiError(404, 'not_found', `This ${what} doesn't exist, or isn't available to you.`);

export const conflict = (code: string, message: string, fields?: FieldErrors): ApiError =>
  new ApiError(409, code, message, fields);
