import { createMemoryNotifier } from "@minutewell/dev/memory/memoryNotifier";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { renderApp } from "../../testing/renderApp";

const press = async (name, role = "button") =>
  userEvent.press((await screen.findAllByRole(role, { name }))[0]);

test("a local user's item is scheduled, its tap launches the app into I owe, and leaving clears it", async () => {
  const notifier = createMemoryNotifier();
  const ports = renderApp({ notifier });
  await press("Use without account");
  await press("Start huddle");
  await press("Action item", "tab");
  await userEvent.paste(
    screen.getByLabelText("Write an action item"),
    "Send quote",
  );
  await press("Tomorrow", "radio");
  await press("Add");
  await waitFor(() =>
    expect(notifier.scheduled.get("digest-2027-02-09")).toMatchObject({
      title: "1 action item due today",
      at: Date.parse("2027-02-09T08:00Z"),
    }),
  );

  screen.unmount();
  function launchedByTap(listener) {
    listener();
    return () => {};
  }
  renderApp({ ...ports, notifier: { ...notifier, onTap: launchedByTap } });
  expect(await screen.findByRole("tab", { name: "I owe · 1" })).toBeSelected();
  expect(
    await screen.findByRole("checkbox", { name: "Complete Send quote" }),
  ).not.toBeChecked();

  await press("Settings", "tab");
  await press("Delete local data");
  await press("Delete everything");
  await screen.findByText("Use without account");
  expect(notifier.scheduled.size).toBe(0);
});

test("a reminder that is tapped during a meeting opens I owe at once", async () => {
  const { notifier } = renderApp();
  await press("Use without account");
  await press("Start huddle");
  await screen.findByRole("button", { name: "End meeting" });
  await act(async () => notifier.tap());
  expect(await screen.findByRole("tab", { name: "I owe" })).toBeSelected();
});
