/** @jest-environment @minutewell/mobile/src/testing/serverEnvironment.js */
import { createSyncPorts } from "@minutewell/dev/testing/testEngine";
import { screen, userEvent } from "@testing-library/react-native";

import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";

const fill = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

test("a phone with no server asks for one, then signs in with a code", async () => {
  const { login, ...backend } = await openFixedSignIn({ twoFactor: true });
  const { credentials } = renderApp({
    ...createSyncPorts(backend),
    serverAddress: { preset: null, canChange: true },
  });
  await fill("Email", login.email);
  await fill("Password", login.password);
  await press("Sign in");

  await fill("Server address", "http://minutes.example.com");
  await press("Save");
  await screen.findByText(/must start with https/);
  await fill("Server address", "minutes.example.com/invitation");
  await press("Save");
  await screen.findByText("Server: minutes.example.com");
  await press("Sign in");

  await fill("Code", "000000");
  await press("Sign in");
  await screen.findByText(/Wrong code/);
  expect(await credentials.read()).toBeNull();

  await fill("Code", login.code);
  await press("Sign in");
  await screen.findByRole("tab", { name: "Meetings" });
  expect(await credentials.read()).toMatchObject({
    token: login.token,
    serverUrl: "https://minutes.example.com",
  });
  await backend.close();
});
