import type { DevicePorts } from "@minutewell/ports/devicePorts";
import type { ProviderName } from "@minutewell/protocol/account/credentials";
import {
  beginProviderSignInEndpoint,
  providerSignInEndpoints,
} from "@minutewell/protocol/account/providerEndpoints";
import type { SignInReply } from "@minutewell/protocol/account/signInEndpoints";
import type { ApiClient } from "@minutewell/sync/api/apiClient";

export async function signInWithProvider(
  { providerWindow, region }: DevicePorts,
  api: ApiClient,
  provider: ProviderName,
): Promise<SignInReply | "cancelled" | "blocked"> {
  const prompt = await api.call(beginProviderSignInEndpoint, {
    body: { provider, returnTo: providerWindow.returnTo },
  });
  const grant = await providerWindow.open(prompt);
  if (typeof grant === "string") return grant;
  return api.call(providerSignInEndpoints[provider], {
    body: { ...grant, timeZone: region.current().timeZone },
  });
}
