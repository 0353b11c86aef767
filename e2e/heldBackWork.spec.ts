import { update } from "@minutewell/domain/change/change";
import { removeInvitee } from "@minutewell/domain/meeting/invitees";
import { deleteMeeting } from "@minutewell/domain/meeting/meetingCommands";
import { DAY } from "@minutewell/domain/time/duration";
import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import { button, dialog, field, tab, text } from "./support/controls";
import { addNote } from "./support/live";
import { chooseFromMenu } from "./support/meetings";
import { openSettings } from "./support/settings";
import { OFFLINE, test } from "./support/sharedMeeting";
import { storedOn } from "./support/storedOn";

test("the text of a refused note is offered back", async ({ meeting }) => {
  const permissions = ["clipboard-read", "clipboard-write"];
  const ben = await meeting.join(meeting.ben, { permissions });
  const body =
    "The vendor needs twelve weeks, unless we take over the packaging ourselves";
  await ben.context().setOffline(true);
  await addNote(ben, body);
  await meeting.run((editor) => deleteMeeting(editor, meeting.id));
  await ben.context().setOffline(false);

  await button(ben, "Review").click();
  await expect(text(dialog(ben, "Not saved"), body)).toBeVisible();
  await checkScreen(ben, "refused");
  await button(ben, "Copy text").click();
  await expect
    .poll(() => ben.evaluate(() => navigator.clipboard.readText()))
    .toBe(body);
  await button(ben, "Discard these changes").click();
  await expect(button(ben, "Review")).toBeHidden();
});

test("a draft is offered back when its meeting is taken away, and goes with one that its writer deletes", async ({
  meeting,
}) => {
  const draftsOn = async (page) =>
    (await storedOn(page)).filter((key) => key.includes(meeting.id));
  const ana = await meeting.join(meeting.ana);
  const ben = await meeting.join(meeting.ben);
  const cleo = await meeting.join(meeting.cleo);
  await field(ana, "Write a note").fill("Never mind");
  await field(ben, "Write a note").fill("Vendor wants 12");
  await tab(cleo, "Decision").click();
  await expect.poll(() => draftsOn(cleo)).toHaveLength(1);

  await meeting.run((editor) =>
    removeInvitee(editor, meeting.id, meeting.ben.user.personId),
  );
  await expect(text(ben, "1 draft has lost its meeting")).toBeVisible();
  await openSettings(ben, { reload: true });
  await button(ben, "Sign out").click();
  await button(dialog(ben, /^1 draft has not been added/), "Cancel").click();
  await button(ben, "Review").click();
  await expect(text(dialog(ben, "Not saved"), "Vendor wants 12")).toBeVisible();
  await checkScreen(ben, "stranded-draft");
  await button(ben, "Discard draft").click();

  await chooseFromMenu(ana, "Leadership weekly", "Delete meeting");
  await expect(text(ana, /Your draft/)).toBeVisible();
  await button(ana.getByRole("dialog"), "Delete meeting").click();
  for (const page of [ana, ben, cleo]) {
    await expect.poll(() => draftsOn(page)).toEqual([]);
    await expect(button(page, "Review")).toBeHidden();
  }
});

test("an expired trial is read-only, and its queued note uploads once it is extended", async ({
  meeting,
  server,
}) => {
  const ana = await meeting.join(meeting.ana);
  const ben = await meeting.join(meeting.ben);
  await ana.context().setOffline(true);
  await addNote(ana, "Written in time");
  server.clock.set(Date.now() + 15 * DAY);
  await ana.context().setOffline(false);

  await expect(text(ana, /^Trial ended/)).toBeVisible();
  await expect(button(ana, "Next topic")).toBeDisabled();
  await checkScreen(ana, "trial-ended");
  await expect(text(ben, "Written in time")).toBeHidden();

  await server.companies.extendTrial(meeting.ana.company.id, 2);
  await expect(text(ben, "Written in time")).toBeVisible();
  await expect(text(ana, /^Your trial ends in/)).toBeVisible();
  await expect(button(ana, "Next topic")).toBeEnabled();
});

test("an edit that a restored server lacks is offered for upload", async ({
  meeting,
  server,
}) => {
  const { database } = server.ports;
  const { company } = meeting.ana;
  const onServer = () =>
    server.records.reader(company.id).get("meeting", meeting.id);
  const backup = await onServer();
  await meeting.run((editor) =>
    editor.change([update("meeting", meeting.id, { title: "Board prep" })]),
  );
  const ana = await meeting.join(meeting.ana);
  await ana.context().setOffline(true);
  await expect(text(ana, OFFLINE)).toBeVisible();

  await database.transaction((tx) =>
    server.records.edit(tx, company.id, ({ records }) =>
      records.put("meeting", backup),
    ),
  );
  await database.clocks.renewEpochs();
  await ana.context().setOffline(false);
  await expect(dialog(ana, "Upload your missing work?")).toBeVisible();
  await checkScreen(ana, "restore-offer");
  await button(ana, "Upload").click();

  await expect.poll(onServer).toMatchObject({ title: "Board prep" });
});
