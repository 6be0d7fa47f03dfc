function selectLogLevel(status) {
  if (status >= 500) {
    return 'error';
  }
  return status >= 400 ? 'warn' : 'debug';
}

/**
 * Logs each response by its route pattern. URLs, headers and bodies are left
 * out because they hold tokens, OAuth codes and weights.
 */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      logger[selectLogLevel(response.statusCode)](
        {
          method: request.method,
          route: request.openapi?.openApiRoute,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTimeMs),
          ...response.locals.failure,
        },
        'Request completed',
      );
    });
    next();
  };
}
