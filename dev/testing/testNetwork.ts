import type { Network } from "@minutewell/ports/network";

/** Decides what becomes of a request: `send` it once, twice or not at all, or lose its reply. */
export type Interceptor = (
  request: Request,
  send: () => Promise<Response>,
) => Promise<Response>;

const passOn: Interceptor = (_, send) => send();

const nowhere: typeof fetch = () => Promise.reject(new TypeError("No server"));

/** A device's network over `reach`, which a test can cut and tamper with. */
export function createTestNetwork(reach: typeof fetch = nowhere) {
  const listeners = new Set<() => void>();
  let online = true;
  let interceptor = passOn;

  const gatedFetch: typeof fetch = async (input, init) => {
    if (!online) throw new TypeError("The network is down");
    const request = new Request(input, init);
    const response = await interceptor(request, () => reach(request.clone()));
    if (!online) throw new TypeError("The network is down");
    return response;
  };

  const network: Network = {
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async stream(url, { headers, signal }) {
      const { ok, body } = await gatedFetch(url, { headers });
      // A server in this process has no socket whose closing would end the body.
      const piped = body?.pipeThrough(new TransformStream(), { signal });
      return { ok, body: piped ?? null };
    },
    transport: { adapter: "fetch", env: { fetch: gatedFetch } },
  };

  return {
    ...network,
    setOnline(value: boolean) {
      online = value;
      for (const listener of listeners) listener();
    },
    /** Without an interceptor, requests pass untouched again. */
    intercept(next: Interceptor = passOn) {
      interceptor = next;
    },
  };
}
