/** Logs the route pattern, never the URL: a query string can hold a search term. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();

    response.on('finish', () => {
      logger.info(
        {
          durationMs: Math.round(performance.now() - startTime),
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          userId: request.actor?.id,
        },
        'request completed',
      );
    });
    next();
  };
}
