import { type ConnectedAccount, ProviderError } from "../../port/providerApi";
import { refusalOf, required } from "./providerReplies";

/** Paths start after `/me/`. */
export type GraphClient = {
  send<Reply>(method: string, path: string, body?: object): Promise<Reply>;
  /** Reads every page. */
  list<Item>(path: string, query: Record<string, string>): Promise<Item[]>;
};

type Page<Item> = { value?: Item[]; "@odata.nextLink"?: string };

export function createGraphClient(
  { root, timeout }: { root: string; timeout: number },
  account: ConnectedAccount,
): GraphClient {
  const base = `${root}/v1.0/me/`;

  async function send<Reply>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Reply> {
    const url = new URL(path, base);
    if (url.origin !== root) {
      throw new ProviderError("unavailable", "A link leads away from Graph");
    }
    const headers = {
      Authorization: `Bearer ${await account.accessToken()}`,
      "Content-Type": "application/json",
      Prefer: 'IdType="ImmutableId"',
    };
    let response: Response;
    try {
      response = await fetch(url, {
        method,
        headers,
        body: JSON.stringify(body),
        redirect: "error",
        signal: AbortSignal.timeout(timeout),
      });
      const text = await response.text();
      if (response.ok) return JSON.parse(text || "{}");
    } catch (error) {
      throw new ProviderError("unavailable", (error as Error).name);
    }
    throw refusalOf(response);
  }

  async function list<Item>(
    path: string,
    query: Record<string, string>,
  ): Promise<Item[]> {
    const items: Item[] = [];
    let next: string | undefined = `${path}?${new URLSearchParams(query)}`;
    while (next) {
      const page: Page<Item> = await send("GET", next);
      items.push(...required(page.value));
      next = page["@odata.nextLink"];
    }
    return items;
  }

  return { send, list };
}
