import { fetchInProcess } from "@minutewell/dev/testing/fetchInProcess";
import { sample } from "@minutewell/dev/testing/sampleWrites";
import {
  createSyncClient,
  createSyncTeam,
} from "@minutewell/dev/testing/testSyncClient";
import { createApiClient } from "@minutewell/sync/api/apiClient";
import { onTestFinished } from "vitest";

import { createBackend } from "../../../backend";

/** Ana has invited Ben to her meeting, and not their colleague Cleo. */
export async function meet(backend) {
  const [ana, ben, cleo] = await createSyncTeam(backend, [
    "Ana",
    "Ben",
    "Cleo",
  ]);
  const meeting = sample.meeting(ana);
  const invitation = sample.participant(meeting, ben);
  await ana.write(meeting, invitation);
  return { ana, ben, cleo, meeting, invitation };
}

/** A second backend on the same database. Returns what gives a user a client for it. */
export function startAnotherProcess(
  backend,
  database = backend.ports.database,
) {
  const { app, close } = createBackend(
    { ...backend.ports, database },
    backend.config,
  );
  onTestFinished(close);
  const fetch = fetchInProcess(app);
  const transport = { adapter: "fetch", env: { fetch } };
  const client = (token) =>
    createApiClient({ ...backend.connection, transport, token });
  return ({ credentials }) =>
    createSyncClient({ ...backend, fetch, client }, credentials);
}
