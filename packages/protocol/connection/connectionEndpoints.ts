import { serviceNames } from "@minutewell/domain/connection/serviceNames";
import { z } from "zod";

import {
  providerGrantSchema,
  providerPromptSchema,
} from "../account/providerEndpoints";
import { defineEndpoint } from "../endpoint";

const params = z.object({ service: z.enum(serviceNames) });

const connectionStatusSchema = z.object({
  state: z.enum([
    "notOffered",
    "disconnected",
    "connected",
    "delayed",
    "needsReconnecting",
  ]),
  /** The account at the provider, which need not be the one used to sign in. */
  address: z.string().nullable(),
});

export type ConnectionStatus = z.output<typeof connectionStatusSchema>;

export const readConnectionsEndpoint = defineEndpoint({
  method: "get",
  path: "/connections",
  summary: "Read the state of your calendars and task lists",
  reply: z.object({
    services: z.record(z.enum(serviceNames), connectionStatusSchema),
    /** The page on which they are connected. */
    settingsUrl: z.url({ protocol: /^https?$/ }),
  }),
});

export const beginConnectionEndpoint = defineEndpoint({
  method: "post",
  path: "/connections/{service}/begin",
  summary: "Get what the app needs to open a provider's consent page",
  params,
  reply: providerPromptSchema,
});

export const connectEndpoint = defineEndpoint({
  method: "post",
  path: "/connections",
  summary: "Connect a calendar or task list with a code from its provider",
  body: providerGrantSchema.extend(params.shape),
});

export const syncConnectionEndpoint = defineEndpoint({
  method: "post",
  path: "/connections/{service}/sync",
  summary: "Sync a calendar or task list now",
  params,
});

export const disconnectEndpoint = defineEndpoint({
  method: "delete",
  path: "/connections/{service}",
  summary: "Disconnect a calendar or task list",
  params,
});
