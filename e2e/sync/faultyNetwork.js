import { createErrorResponse } from '../../test/inMemoryServer/errorResponse';

function failConnection() {
  throw new TypeError('Network request failed');
}

async function forwardRequest(request) {
  const response = await fetch(request.clone());
  // A buffered body is read without I/O, which keeps a run deterministic.
  return new Response(await response.text(), { status: response.status });
}

/** What a device receives in place of the server's response. */
const FAULT_RESPONSES = {
  lost: failConnection,
  serverError: () => createErrorResponse(500, 'INTERNAL_ERROR'),
  rateLimited: () => createErrorResponse(429, 'RATE_LIMITED'),
  proxyError: () => new Response('Bad gateway', { status: 502 }),
  loginPage: () => new Response('<html>Wi-Fi login</html>'),
};

export const FAULT_NAMES = Object.keys(FAULT_RESPONSES);

/**
 * A `fetch` that holds its request until `advance` sends it, and the response
 * until `advance` delivers it, so that any step can happen in between.
 */
export function createFaultyNetwork() {
  let exchange = null;
  let lastFailedPush = null;

  function settleExchange(getResponse) {
    exchange.resolve(Promise.resolve().then(getResponse));
    exchange = null;
  }

  async function advance() {
    if (exchange?.response) {
      const { response } = exchange;
      settleExchange(() => response);
    } else if (exchange) {
      exchange.response = await forwardRequest(exchange.request);
    }
  }

  /** Loses the request, or its response if the server has already handled it. */
  function injectFault(faultName) {
    if (!exchange) {
      return;
    }
    if (exchange.request.method === 'POST') {
      lastFailedPush = exchange.request;
    }
    settleExchange(FAULT_RESPONSES[faultName]);
  }

  /** The last push that the device gave up on reaches the server, late or for a second time. */
  async function replayFailedPush() {
    if (lastFailedPush) {
      await forwardRequest(lastFailedPush);
    }
  }

  return {
    fetch: request =>
      new Promise(resolve => {
        exchange = { request, resolve };
      }),
    hasRequest: () => exchange !== null,
    advance,
    injectFault,
    replayFailedPush,
  };
}
