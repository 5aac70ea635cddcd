import type * as z from 'zod';

import type { ErrorCode, ErrorResponse } from '../../src/generated/zod.gen';

// Every other code is a validation or rule error, with status 422.
const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  malformed_request: 400,
  invalid_cursor: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  forbidden: 403,
  member_deactivated: 403,
  organisation_required: 403,
  not_found: 404,
  version_conflict: 409,
  internal_error: 500,
};

export class ApiError extends Error {
  constructor(
    readonly errorCode: ErrorCode,
    readonly fieldName?: string,
  ) {
    super(`request rejected: errorCode=${errorCode} fieldName=${fieldName ?? 'none'}`);
    this.name = 'ApiError';
  }

  get status(): number {
    return STATUS_BY_ERROR_CODE[this.errorCode] ?? 422;
  }

  get body(): ErrorResponse {
    const { errorCode, fieldName, message } = this;
    return { errorCode, message, ...(fieldName && { fieldErrors: { [fieldName]: errorCode } }) };
  }
}

export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldName = issue?.code === 'unrecognized_keys' ? issue.keys[0] : issue?.path.at(-1);
  throw new ApiError('validation_failed', fieldName?.toString());
}
