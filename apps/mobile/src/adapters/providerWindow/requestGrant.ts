import type { ProviderWindow } from "@minutewell/ports/providerWindow";
import type { ProviderPrompt } from "@minutewell/protocol/account/providerEndpoints";
import { AuthRequest, Prompt } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";

export async function requestGrant(
  { authorizationEndpoint, nonce, extraParams, ...client }: ProviderPrompt,
  returnUrl: string,
): ReturnType<ProviderWindow["open"]> {
  const request = new AuthRequest({
    ...client,
    extraParams: { prompt: Prompt.SelectAccount, ...extraParams, nonce },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
  // Not `promptAsync`, which would wait for the server's callback instead of the app's address.
  const visit = await openAuthSessionAsync(url, returnUrl).catch(() => null);
  if (!visit) return "blocked";
  const answer =
    visit.type === "success" ? request.parseReturnUrl(visit.url) : null;
  const code = answer?.type === "success" && answer.params.code;
  const { codeVerifier, state } = request;
  return code && codeVerifier ? { code, codeVerifier, state } : "cancelled";
}
