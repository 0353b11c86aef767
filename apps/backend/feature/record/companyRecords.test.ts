import { sample } from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { ApiError } from "@minutewell/protocol/apiError";
import { beforeAll, beforeEach, describe, expect, test, vi } from "vitest";

describe.each(testBackends)("on $name", ({ open }) => {
  const reaction = vi.fn();
  let backend;
  let ana;
  let ben;
  let meeting;
  beforeAll(async () => {
    backend = await open();
    backend.records.onEdits("actionItem", reaction);
    backend.records.onEdits("participant", reaction);
    return backend.close;
  });
  beforeEach(async () => {
    reaction.mockReset();
    [ana, ben] = await createSyncTeam(backend, ["Ana", "Ben"]);
    meeting = sample.meeting(ana);
    await ana.write(meeting);
  });

  test("the server's own write is streamed, and survives a device's next", async () => {
    const stream = await ana.listen();
    await backend.ports.database.transaction((tx) =>
      backend.records.edit(tx, ana.companyId, async ({ records }) => {
        const stored = await records.require("meeting", meeting.id);
        await records.put("meeting", { ...stored, minutesSentAt: 5 });
      }),
    );
    expect((await stream.next()).records.meeting).toMatchObject([
      { minutesSentAt: 5 },
    ]);
    await ana.write(update("meeting", meeting.id, { title: "Renamed" }));
    expect(await ana.get("meeting", meeting.id)).toMatchObject({
      minutesSentAt: 5,
    });
  });

  test("a command has its user's sight and rights", async () => {
    const runAs = (user, command) =>
      backend.ports.database.transaction((tx) =>
        backend.records.run(tx, user, command),
      );
    const readAll = (reader) =>
      reader.list("meetingsWithStatus", { key: "scheduled" });
    const inviteBen = (editor) =>
      editor.change([sample.participant(meeting, ben)]);

    expect(await runAs(ben, readAll)).toEqual([]);
    await expect(runAs(ben, inviteBen)).rejects.toThrow("recordGone");
    expect(
      await backend.records.readerFor(ben).get("meeting", meeting.id),
    ).toBeUndefined();
    expect(await readAll(backend.records.reader(ben.companyId))).toHaveLength(
      1,
    );

    await runAs(ana, inviteBen);
    expect(await runAs(ben, readAll)).toHaveLength(1);
  });

  test("a reaction learns who edited by hand, and of no editor in an upload", async () => {
    const editors = [];
    reaction.mockImplementation(({ records, editorOf }) => {
      for (const { id } of records.editsOf("actionItem"))
        editors.push(editorOf("actionItem", id));
    });
    await ana.attempt([sample.item(meeting, ana)]);
    await ana.attempt([sample.item(meeting, ana)], { editedAt: 0 });
    expect(editors).toEqual([ana.userId, undefined]);
  });

  test("a push that fails before its commit is neither stored, streamed nor remembered", async () => {
    const stream = await ana.listen();
    const invitation = ana.change([sample.participant(meeting, ben)]);
    reaction.mockRejectedValueOnce(new ApiError("conflict"));
    await expect(ana.push(invitation)).rejects.toThrow("conflict");
    await ana.write(sample.topic(meeting));
    expect(Object.keys((await stream.next()).records)).toEqual(["agendaTopic"]);
    expect(await ben.get("meeting", meeting.id)).toBeUndefined();

    await ana.push(invitation);
    expect(await ben.get("meeting", meeting.id)).toBeDefined();
  });
});
