export type BoundaryFileErrorCode =
  | 'file_too_large'
  | 'too_many_boundaries'
  | 'unsupported_format'
  | 'unsupported_encoding'
  | 'malformed_file'
  | 'projected_coordinates'
  | 'no_boundaries';

/** A fault that makes a whole boundary file unusable. */
export class BoundaryFileError extends Error {
  readonly code: BoundaryFileErrorCode;

  constructor(code: BoundaryFileErrorCode, message: string) {
    super(message);
    this.name = 'BoundaryFileError';
    this.code = code;
  }
}

/** Runs a library's decoder and reports its failure as `code`. */
export function runDecoder<Result>(code: BoundaryFileErrorCode, decodeInput: () => Result): Result {
  try {
    return decodeInput();
  } catch (error) {
    throw error instanceof BoundaryFileError ? error : new BoundaryFileError(code, String(error));
  }
}
