import { type ConnectedAccount, ProviderError } from "../../port/providerApi";
import { refusalOf, required } from "./providerReplies";

export type GoogleOptions = {
  rootUrl: string | undefined;
  timeout: number;
  retry: boolean;
};

type Bearer = { headers: Record<string, string> };
type Page<Item> = {
  kind?: string | null;
  items?: Item[];
  nextPageToken?: string | null;
};
type Failure = Error & {
  response?: Response & {
    data?: { error?: { errors?: { reason: string }[] } };
  };
};

function toProviderError({ message, response }: Failure): ProviderError {
  if (!response) return new ProviderError("unavailable", message);
  const reason = response.data?.error?.errors?.[0]?.reason;
  // Google also answers 403 for a spent quota, or an API that the operator has not enabled.
  const willPass =
    response.status === 403 && reason !== "insufficientPermissions";
  return refusalOf(response, reason, willPass ? "unavailable" : undefined);
}

export async function askGoogle<Data>(
  account: ConnectedAccount,
  send: (bearer: Bearer) => Promise<{ data: Data }>,
): Promise<Data> {
  const headers = { Authorization: `Bearer ${await account.accessToken()}` };
  const { data } = await send({ headers }).catch((failure: Failure) => {
    throw toProviderError(failure);
  });
  return data;
}

/** Only the missing token marks the end: a page in the middle may be empty. */
export async function listFromGoogle<Item>(
  account: ConnectedAccount,
  send: (bearer: Bearer, pageToken?: string) => Promise<{ data: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let pageToken: string | undefined;
  do {
    const page = await askGoogle(account, (bearer) => send(bearer, pageToken));
    required(page.kind);
    items.push(...(page.items ?? []));
    pageToken = page.nextPageToken ?? undefined;
  } while (pageToken);
  return items;
}
