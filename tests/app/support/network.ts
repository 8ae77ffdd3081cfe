import { JSDOM, VirtualConsole } from 'jsdom';

const { window } = new JSDOM('', { url: 'http://localhost', virtualConsole: new VirtualConsole() });

interface Network {
  /** Fails requests with this XMLHttpRequest event. "stall" leaves it unanswered. */
  failure: 'error' | 'timeout' | 'stall' | null;
  /** The paths to which `failure` applies. */
  failingPathPattern: RegExp;
  stalledRequests: XMLHttpRequest[];
  requests: { method: string; path: string; timeoutMs: number }[];
  /** The number of requests that await their response. */
  pendingCount: number;
}

const ANY_PATH = /^\//;

/** The phone's network. It is reset before each test. */
export const network: Network = {
  failure: null,
  failingPathPattern: ANY_PATH,
  stalledRequests: [],
  requests: [],
  pendingCount: 0,
};

/** Jest has no native networking module, so the app's requests go through jsdom's implementation. */
class ControlledXMLHttpRequest extends window.XMLHttpRequest {
  private target = { method: '', path: '' };

  override open(method: string, url: string) {
    this.target = { method, path: new window.URL(url).pathname };
    super.open(method, url);
  }

  override send(body?: XMLHttpRequestBodyInit | null) {
    network.requests.push({ ...this.target, timeoutMs: this.timeout });
    const failure = network.failingPathPattern.test(this.target.path) ? network.failure : null;
    if (failure === 'stall') {
      network.stalledRequests.push(this);
      return;
    }
    if (failure) {
      this.dispatchEvent(new window.ProgressEvent(failure));
      return;
    }
    network.pendingCount += 1;
    this.addEventListener('loadend', () => (network.pendingCount -= 1));
    super.send(body);
  }
}

export function timeOutStalledRequests() {
  for (const request of network.stalledRequests.splice(0)) {
    request.dispatchEvent(new window.ProgressEvent('timeout'));
  }
}

const { FormData, File } = window;
Object.assign(globalThis, { XMLHttpRequest: ControlledXMLHttpRequest, FormData, File });

beforeEach(() => {
  network.failure = null;
  network.failingPathPattern = ANY_PATH;
  network.stalledRequests = [];
  network.requests = [];
});
