/** @jest-environment @minutewell/mobile/src/testing/serverEnvironment.js */
import { createSyncPorts } from "@minutewell/dev/testing/testEngine";
import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { renderApp } from "../../testing/renderApp";

const press = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));

test("a phone shows each connection's state, and sends the user to the web to change it", async () => {
  const { login, ...backend } = await openFixedSignIn();
  const { connections, users } = backend.ports.database;
  const { id: userId, email: address } = await users.findByEmail(login.email);
  const row = { userId, address, attempts: 0 };
  await connections.insert({
    ...row,
    id: "1",
    service: "m365",
    wrappedToken: "x",
  });
  await connections.insert({
    ...row,
    id: "2",
    service: "msTodo",
    wrappedToken: null,
  });
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);

  renderApp(createSyncPorts(backend));
  await userEvent.paste(await screen.findByLabelText("Email"), login.email);
  await userEvent.paste(screen.getByLabelText("Password"), login.password);
  await press("button", "Sign in");
  await press("tab", "Settings");

  await screen.findByText("Connected ana@example.com");
  expect(screen.getAllByText("Not connected")).toHaveLength(2);
  expect(screen.getByText(/Reconnect it on the web/)).toBeVisible();
  expect(
    screen.queryByRole("button", { name: /connect|Options for Microsoft/i }),
  ).toBeNull();
  await press("link", "Manage connections on the web");
  expect(openUrl).toHaveBeenCalledWith("http://localhost:3000/settings");
  screen.unmount();
  await backend.close();
});
