import { SECOND } from "@minutewell/domain/time/duration";
import type { ProviderName } from "@minutewell/protocol/account/credentials";

import type { ProviderApis } from "../../port/providerApi";
import { readGoogleCalendar } from "./googleCalendar";
import { openGoogleTasks } from "./googleTasks";
import { readGraphCalendar } from "./graphCalendar";
import { createGraphClient } from "./graphClient";
import { openGraphTasks } from "./graphTasks";

/** Without `roots`, requests go to the providers themselves. */
export function createProviderApis(
  roots: { [Name in ProviderName]?: string } = {},
  timeout = 15 * SECOND,
): ProviderApis {
  // A retried insert could make a twin, so the client must not retry.
  const google = { rootUrl: roots.google, timeout, retry: false };
  const graph = {
    root: roots.microsoft ?? "https://graph.microsoft.com",
    timeout,
  };
  return {
    google: {
      scopes: {
        calendar:
          "https://www.googleapis.com/auth/calendar.events.owned.readonly",
        tasks: "https://www.googleapis.com/auth/tasks",
      },
      readCalendar: (account, window) =>
        readGoogleCalendar(google, account, window),
      taskLists: (account) => openGoogleTasks(google, account),
    },
    microsoft: {
      scopes: { calendar: "Calendars.ReadBasic", tasks: "Tasks.ReadWrite" },
      readCalendar: (account, window) =>
        readGraphCalendar(createGraphClient(graph, account), account, window),
      taskLists: (account) =>
        openGraphTasks(createGraphClient(graph, account), account),
    },
  };
}
