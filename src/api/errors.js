/** The server answered with an error of its own. */
export class ApiError extends Error {
  constructor(status, { code, message, details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** No answer came from the server: no network, a timeout, a proxy error or a Wi-Fi login page. */
export class ConnectionError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'ConnectionError';
  }
}

/** Whether the same request may succeed later, because the error says nothing about its content. */
export function isTransientError(error) {
  return (
    error instanceof ConnectionError ||
    error.status >= 500 ||
    error.status === 408 ||
    error.status === 429
  );
}
