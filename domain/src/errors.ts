export const HTTP_STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  invalid_token: 401,
  invalid_credentials: 401,
  permission_denied: 403,
  not_a_member: 403,
  not_found: 404,
  payload_too_large: 413,
  validation_failed: 422,
  already_exists: 422,
  invalid_state: 422,
  insufficient_stock: 422,
  has_linked_records: 422,
  invalid_geometry: 422,
  parcels_not_touching: 422,
  ownership_transfer_required: 422,
  too_many_requests: 429,
  internal_error: 500,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export type GeometryErrorCode =
  | 'too_few_vertices'
  | 'too_many_vertices'
  | 'self_intersection'
  | 'area_too_small'
  | 'coordinates_out_of_range';

export type FieldErrorCode =
  | GeometryErrorCode
  | 'required'
  | 'invalid_value'
  | 'invalid_text'
  | 'invalid_email'
  | 'invalid_date'
  | 'invalid_number'
  | 'ambiguous_number'
  | 'too_many_decimals'
  | 'too_short'
  | 'too_long'
  | 'too_large'
  | 'must_be_positive'
  | 'must_be_negative'
  | 'must_not_be_zero'
  | 'unknown_field'
  | 'not_found'
  | 'already_exists'
  | 'locked'
  | 'in_future'
  | 'end_before_start'
  | 'same_as_source'
  | 'product_mismatch'
  | 'farmer_mismatch'
  | 'tare_not_below_gross'
  | 'weighing_required'
  | 'stock_changed';

export type FieldErrors = Record<string, FieldErrorCode>;

/** Values that a client interpolates into its translated message. Never a price or a name. */
export interface ErrorDetails {
  stackId?: string;
  availableQty?: number;
}

export type RegistryFailureReason =
  | 'not_found'
  | 'ambiguous_name'
  | 'superseded'
  | 'multiple_parts'
  | 'refused'
  | 'timeout'
  | 'unavailable'
  | 'disabled';

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fieldErrors?: FieldErrors;
  details?: ErrorDetails;
  /** Only in a 404 from `GET /registry/parcel`. */
  reason?: RegistryFailureReason;
}

/** A violated business rule. Any other error is a bug or an infrastructure failure. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly fieldErrors?: FieldErrors;
  readonly details?: ErrorDetails;

  constructor(code: ErrorCode, message: string, fieldErrors?: FieldErrors, details?: ErrorDetails) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.details = details;
  }

  toErrorBody(): ErrorBody {
    const { code, message, fieldErrors, details } = this;
    return { code, message, fieldErrors, details };
  }
}

export class RegistryLookupError extends DomainError {
  readonly reason: RegistryFailureReason;

  constructor(reason: RegistryFailureReason) {
    super('not_found', `registry lookup failed with reason ${reason}`);
    this.reason = reason;
  }

  override toErrorBody(): ErrorBody {
    return { ...super.toErrorBody(), reason: this.reason };
  }
}

export function createFieldError(field: string, code: FieldErrorCode): DomainError {
  return new DomainError('validation_failed', `${field}: ${code}`, { [field]: code });
}
