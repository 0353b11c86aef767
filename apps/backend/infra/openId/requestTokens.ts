import { SECOND } from "@minutewell/domain/time/duration";
import { ApiError } from "@minutewell/protocol/apiError";
import { z } from "zod";

import type { ProviderUrls } from "./providerProfiles";

/** This server's registration with one provider. */
export type OAuthClient = {
  clientId: string;
  clientSecret: string;
  urls: ProviderUrls;
};

const refusalSchema = z.object({ error: z.string() });

/** Posts a grant to the provider's token endpoint and returns its JSON answer. */
export async function requestTokens(
  client: OAuthClient,
  grant: Record<string, string>,
): Promise<unknown> {
  let answer: unknown;
  try {
    const response = await fetch(client.urls.token, {
      method: "POST",
      body: new URLSearchParams({
        ...grant,
        client_id: client.clientId,
        client_secret: client.clientSecret,
      }),
      redirect: "error",
      signal: AbortSignal.timeout(8 * SECOND),
    });
    answer = await response.json();
    if (response.ok) return answer;
    if (response.status >= 429) throw new Error(`Status ${response.status}`);
  } catch (cause) {
    throw new ApiError("providerUnavailable", { cause });
  }
  const cause = new Error(refusalSchema.safeParse(answer).data?.error);
  throw new ApiError("providerRefused", { cause });
}
