import { AxiosError } from 'axios';
import { z } from 'zod';

const TRANSIENT_CODES = ['network_error', 'request_timeout', 'rate_limited', 'unexpected_response'];

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string().catch(''),
  fieldErrors: z.record(z.string(), z.array(z.string())).optional().catch(undefined),
  limitType: z.enum(['analyses', 'explanations', 'aiPosts', 'rate']).optional().catch(undefined),
});

type ErrorBody = z.infer<typeof errorBodySchema>;

/** A failed API request. `message` is technical; `getErrorMessage` gives the text for users. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  readonly fieldErrors: Record<string, string[]>;
  readonly limitType: ErrorBody['limitType'];

  constructor(body: ErrorBody, status: number | null = null) {
    super(body.message);
    this.code = body.code;
    this.status = status;
    this.fieldErrors = body.fieldErrors ?? {};
    this.limitType = body.limitType;
  }

  /** Whether the same request may succeed after a short delay. */
  get isTransient(): boolean {
    const isServerError = this.status !== null && this.status >= 500;
    return isServerError || TRANSIENT_CODES.includes(this.code);
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function toApiError({ code, message, response }: AxiosError): ApiError {
  if (response) {
    // A proxy or a captive portal responds in a format of its own.
    const { data: body } = errorBodySchema.safeParse(response.data);
    return new ApiError(body ?? { code: 'unexpected_response', message }, response.status);
  }
  switch (code) {
    case AxiosError.ERR_CANCELED:
      return new ApiError({ code: 'request_canceled', message });
    case AxiosError.ECONNABORTED:
    case AxiosError.ETIMEDOUT:
      return new ApiError({ code: 'request_timeout', message });
    default:
      return new ApiError({ code: 'network_error', message });
  }
}
