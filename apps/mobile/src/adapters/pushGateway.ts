import type { Ids } from "@minutewell/ports/ids";
import type { PushGateway, PushLink } from "@minutewell/ports/pushGateway";

const TOKEN_KEY = "pushToken";

/** Push without a vendor: messages come down the backend's own stream while the app runs. */
export function createStreamGateway(
  { keyValues, onPush }: PushLink,
  ids: Ids,
): PushGateway {
  return {
    async register() {
      const known = await keyValues.getItem(TOKEN_KEY);
      const token = known ?? ids.next();
      if (!known) await keyValues.setItem(TOKEN_KEY, token);
      return token;
    },
    onMessage: (handler) =>
      onPush?.((data) => handler(JSON.parse(data))) ?? (() => {}),
  };
}
