import { sample } from "@minutewell/dev/testing/sampleWrites";
import { createTestPorts } from "@minutewell/dev/testing/testDevice";
import { create } from "@minutewell/domain/change/change";
import { editNote } from "@minutewell/domain/note/noteCommands";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { openReplica } from "@minutewell/sync/replica/replica";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { writeProfiles } from "../../session/profiles";
import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";

/** Ana is two people, as after "Create account to sync". The server's one lost a crossed edit. */
async function openMeetingWithGuest() {
  const ports = createTestPorts();
  const [personId, twinId, userId] = [1, 2, 3].map(() => ports.ids.next());
  const ana = { personId };
  const details = { name: "Ana Ruiz", email: "ana@example.com", userId };
  const guest = sample.guest(ana);
  const meeting = sample.meeting(ana);
  const note = sample.note(meeting, ana);
  const twin = await openReplica(ports, { storeName: "a", personId: twinId });
  await twin.edit(async (editor) => {
    await editor.change([
      create("person", personId, details),
      create("person", twinId, details),
      guest,
      sample.guest(ana, { name: "Anabel" }),
      meeting,
      sample.participant(meeting, ana, 0),
      sample.participant(meeting, guest, 1),
      note,
    ]);
    await startMeeting(editor, meeting.id);
    const seen = await editor.require("noteBlock", note.id);
    for (const body of ["Launch June", "Launch July"]) {
      await editNote(editor, seen, { kind: "note", body });
    }
  });
  await twin.close();
  await writeProfiles(ports.keyValues, {
    local: { storeName: "a", personId, inUse: true },
  });
  renderApp(ports);
  await press("Return to Planning");
}

test("a user who is two people is known as either", async () => {
  await openMeetingWithGuest();
  expect(await screen.findByText(/Your version was/)).toBeOnTheScreen();

  await press(/^People/, "tab");
  fireEvent.changeText(await screen.findByLabelText("Add attendee"), "ana");
  await screen.findByRole("button", { name: "Anabel" });
  await waitFor(() => expect(screen.getAllByText("Ana Ruiz")).toHaveLength(1));
});

test("with the keyboard open, the first tap saves a guest's address from the End sheet", async () => {
  await openMeetingWithGuest();
  await press("End meeting");
  await press("Options for Gia");
  await press("Edit guest");

  // Any scroller around a dialog would take that tap to close the keyboard.
  const policies = [];
  const save = await screen.findByRole("button", { name: "Save" });
  for (let view = save; view; view = view.parent) {
    if (view.type !== "RCTScrollView") continue;
    policies.push(view.props.keyboardShouldPersistTaps);
  }
  expect(policies).toEqual(["handled"]);
});
