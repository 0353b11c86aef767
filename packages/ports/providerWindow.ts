import type {
  ProviderGrant,
  ProviderPrompt,
} from "@minutewell/protocol/account/providerEndpoints";

/** Shows Google's or Microsoft's own sign-in page. */
export type ProviderWindow = {
  returnTo: "phone" | "browser";
  open(
    prompt: ProviderPrompt,
  ): Promise<ProviderGrant | "cancelled" | "blocked">;
};
