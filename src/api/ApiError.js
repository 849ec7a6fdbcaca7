/** A failed API call. `message` is text for the user. `status` is undefined when no response arrived. */
export class ApiError extends Error {
  constructor({ status, code, message, fieldErrors = {} }) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    // Whether the same request can succeed later.
    this.isRetryable = status === undefined || status >= 500 || code === 'unavailable';
  }
}

export const createOfflineError = () => new ApiError({ code: 'offline', message: "You're offline" });

export function toApiError(axiosError) {
  const { response, code } = axiosError;
  if (response?.data?.code) return new ApiError({ ...response.data, status: response.status });
  // A response without the API's error body comes from a proxy or a captive portal.
  if (response) {
    return new ApiError({
      status: response.status,
      code: 'unavailable',
      message: "Rotaloom isn't available just now. Please try again.",
    });
  }
  if (code === 'ECONNABORTED' || code === 'ETIMEDOUT') {
    return new ApiError({ code: 'timeout', message: 'That took too long. Check your signal and try again.' });
  }
  return new ApiError({
    code: 'network',
    message: "We couldn't reach Rotaloom. Check your signal and try again.",
  });
}

/** Returns text for the user. The message of any other error is meant for programmers. */
export const getErrorMessage = (error) =>
  error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
