/** An expected refusal. `code` is stable for programs; `message` and `fieldErrors` are shown to the user. */
export class ApiError extends Error {
  constructor(status, code, message, fieldErrors) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** @param {Record<string, string>} fieldErrors Messages by field path, such as `items.0.start`. */
export function createValidationError(fieldErrors) {
  return new ApiError(400, 'validation_failed', Object.values(fieldErrors)[0], fieldErrors);
}

export function createForbiddenError(message = "You don't have permission to do that.") {
  return new ApiError(403, 'forbidden', message);
}

/** @param {string} subject The user's word for the record, such as `shift`. */
export function createNotFoundError(subject) {
  return new ApiError(404, 'not_found', `We couldn't find that ${subject}.`);
}

export function createConflictError(code, message, fieldErrors) {
  return new ApiError(409, code, message, fieldErrors);
}
