import { JSDOM, VirtualConsole } from 'jsdom';

const { window } = new JSDOM('', { url: 'http://localhost', virtualConsole: new VirtualConsole() });

interface Network {
  /** Fails every request with this XMLHttpRequest event. "stall" leaves it unanswered. */
  failure: 'error' | 'timeout' | 'stall' | null;
  requests: { method: string; path: string; timeoutMs: number }[];
  /** The number of requests that await their response. */
  pendingCount: number;
}

/** The phone's network. It is reset before each test. */
export const network: Network = { failure: null, requests: [], pendingCount: 0 };

/** Jest has no native networking module, so the app's requests go through jsdom's implementation. */
class ControlledXMLHttpRequest extends window.XMLHttpRequest {
  private target = { method: '', path: '' };

  override open(method: string, url: string) {
    this.target = { method, path: new window.URL(url).pathname };
    super.open(method, url);
  }

  override send(body?: XMLHttpRequestBodyInit | null) {
    network.requests.push({ ...this.target, timeoutMs: this.timeout });
    if (network.failure === 'stall') return;
    if (network.failure) {
      this.dispatchEvent(new window.ProgressEvent(network.failure));
      return;
    }
    network.pendingCount += 1;
    this.addEventListener('loadend', () => (network.pendingCount -= 1));
    super.send(body);
  }
}

const { FormData, File } = window;
Object.assign(globalThis, { XMLHttpRequest: ControlledXMLHttpRequest, FormData, File });

beforeEach(() => {
  network.failure = null;
  network.requests = [];
});
