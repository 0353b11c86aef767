import { devEnvironment } from "@minutewell/dev/server/devEnvironment";
import { listen, loopback } from "@minutewell/dev/server/http/listen";
import { base64url } from "jose";
import { expect, onTestFinished, test } from "vitest";

import { readConfig } from "../../config";
import { createOpenIdProviders } from "./openIdProviders";

test.each([
  [503, "{}"],
  [200, "<html>"],
  [200, "{}"],
])(
  "signing keys answered by %d %s are an outage, not a refusal",
  async (status, body) => {
    const id_token = `${base64url.encode('{"alg":"RS256"}')}.e30.AA`;
    const { url, close } = await listen(loopback, 0, (request, response) => {
      if (request.url === "/keys") response.writeHead(status).end(body);
      else response.end(JSON.stringify({ id_token }));
    });
    onTestFinished(close);
    const urls = { authorize: url, token: url, keys: `${url}/keys` };
    const { google } = createOpenIdProviders(
      readConfig(devEnvironment),
      () => urls,
    );

    await expect(google.redeem({})).rejects.toThrow("providerUnavailable");
  },
);
