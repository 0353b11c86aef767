/** @jest-environment @minutewell/mobile/src/testing/serverEnvironment.js */
import { createMemoryCredentials } from "@minutewell/dev/memory/memoryCredentials";
import { createSyncPorts } from "@minutewell/dev/testing/testEngine";
import { act, screen, userEvent } from "@testing-library/react-native";

import { writeProfiles } from "../../session/profiles";
import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";

test("an edit made offline waits, holds up signing out, and then reaches the server", async () => {
  const backend = openMemoryBackend();
  const [ana] = await backend.createTeam(["Ana Ruiz"]);
  const { id: userId, personId } = ana.user;
  const ports = {
    ...createSyncPorts(backend),
    credentials: createMemoryCredentials(),
  };
  await ports.credentials.write({
    ...ana,
    serverUrl: backend.connection.serverUrl,
  });
  await writeProfiles(ports.keyValues, {
    account: { storeName: "ana", personId, userId },
  });
  renderApp(ports);
  await press("Settings", "tab");
  await screen.findByText("Up to date");

  await act(async () => ports.network.setOnline(false));
  await press(/Your name/);
  await userEvent.paste(screen.getByLabelText("Your name"), "Ana Ruiz Vega");
  await press("Save");
  await screen.findByText("1 change waiting");
  expect(screen.getAllByText("Offline — will sync")).toHaveLength(2);
  await press("Sign out");
  expect(await screen.findByText("1 change has not been sent")).toBeVisible();
  await press("Cancel");

  await act(async () => ports.network.setOnline(true));
  await screen.findByText("Up to date");
  const onServer = backend.records.reader(ana.company.id);
  expect(await onServer.get("person", personId)).toMatchObject({
    name: "Ana Ruiz Vega",
  });

  await press("Sign out");
  expect(await screen.findByText("Use without account")).toBeVisible();
  expect(await ports.credentials.read()).toBeNull();
  screen.unmount();
  await backend.close();
});
