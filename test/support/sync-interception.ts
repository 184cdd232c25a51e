import type { TestPhone } from './test-phone';

/**
 * Passes each `POST /sync` of `phone` to `handleRequest`, and returns the growing list of request
 * bodies. `sendRequest` forwards the request, with optional overrides of its body.
 */
export function interceptSync(
  phone: TestPhone,
  handleRequest = ({ sendRequest }) => sendRequest(),
) {
  const requests = [];
  phone.device.network.interceptRequest = async (config, sendOverHttp) => {
    if (config.url !== '/sync') return sendOverHttp();
    const request = JSON.parse(config.data);
    const index = requests.push(request) - 1;
    const sendRequest = (overrides = {}) => {
      config.data = JSON.stringify({ ...request, ...overrides });
      return sendOverHttp();
    };
    return handleRequest({ request, index, sendRequest });
  };
  return requests;
}

export function throwTimeout(): never {
  throw new Error('timeout exceeded');
}

/** Lets the next request of `phone` reach the server, and replaces its reply with a timeout. */
export function dropNextReply({ device: { network } }: TestPhone) {
  const { interceptRequest } = network;
  network.interceptRequest = (_config, sendRequest) => {
    network.interceptRequest = interceptRequest;
    return sendRequest().then(throwTimeout);
  };
}

/** Builds the reply of a reverse proxy or a captive portal. */
export function buildProxyResponse(status: number) {
  return { status, data: '<html></html>', headers: {} };
}
