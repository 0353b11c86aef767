import {
  keyOf,
  sample,
  sampleOfEverything,
} from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import { readStored } from "../sync/testing/expectedSight";

describe.each(testBackends)("on $name", ({ open }) => {
  let backend;
  let ana;
  let gia;
  beforeAll(async () => {
    backend = await open();
    return backend.close;
  });
  beforeEach(async () => {
    [ana] = await createSyncTeam(backend, ["Ana"]);
    [gia] = await createSyncTeam(backend, ["Gia"]);
  });

  test("a guest who joins with their address gets their meetings and items", async () => {
    const guest = sample.guest(ana, { email: gia.email });
    const [shared, secret] = [sample.meeting(ana), sample.meeting(ana)];
    const note = sample.note(shared, ana);
    const item = sample.item(secret, ana, { ownerId: guest.id });
    await ana.write(
      guest,
      shared,
      secret,
      note,
      item,
      sample.participant(shared, guest),
    );
    expect(await gia.get("meeting", shared.id)).toBeUndefined();

    const held = await (await gia.join(ana)).pull();
    expect(
      [shared, note, item, secret].map((write) => held.has(keyOf(write))),
    ).toEqual([true, true, true, false]);
    expect(await ana.get("person", guest.id)).toMatchObject({
      userId: gia.userId,
    });
    expect((await ana.get("company", ana.companyId)).memberIds).toEqual([
      ana.userId,
      gia.userId,
    ]);
  });

  test("a member's new name reaches the team", async () => {
    await gia.write(update("person", gia.personId, { name: "Gia Conti" }));
    await gia.join(ana);
    expect(await ana.get("person", gia.personId)).toMatchObject({
      name: "Gia Conti",
    });
  });

  test("a lone user's records come along, still private, and the old company goes", async () => {
    const made = sampleOfEverything(gia);
    await gia.write(...Object.values(made));
    await backend.ports.database.transaction((tx) =>
      backend.records.edit(tx, gia.companyId, async ({ records }) => {
        const file = await records.require("attachment", made.attachment.id);
        await records.put("attachment", { ...file, remoteKey: "stored" });
      }),
    );

    const joined = await gia.join(ana);

    const keys = Object.values(made).map(keyOf);
    expect([...(await joined.pull()).keys()]).toEqual(
      expect.arrayContaining(keys),
    );
    expect(
      [...(await ana.pull()).keys()].filter((key) => keys.includes(key)),
    ).toEqual([]);
    expect(await joined.get("attachment", made.attachment.id)).toMatchObject({
      remoteKey: "stored",
    });
    expect(
      await backend.ports.database.companies.find(gia.companyId),
    ).toBeUndefined();
    expect(await readStored(backend.ports.database, gia.companyId)).toEqual(
      new Map(),
    );
  });

  // Two people who adopt one calendar event arrive at the same id.
  async function bringTwinOf(meeting) {
    const note = sample.note(meeting, gia);
    const item = sample.item(meeting, gia);
    await gia.write(
      { ...sample.meeting(gia), id: meeting.id },
      sample.participant(meeting, gia),
      note,
      item,
    );
    return { note, item, joined: await gia.join(ana) };
  }

  test("a meeting whose id is taken comes along under another, and opens nothing", async () => {
    const secret = sample.meeting(ana);
    await ana.write(secret);
    const { note, item, joined } = await bringTwinOf(secret);

    const { meetingId: id } = await joined.get("noteBlock", note.id);
    expect(await joined.get("actionItem", item.id)).toMatchObject({
      meetingIds: [id],
    });
    expect(
      await joined.get("participant", sample.participant({ id }, gia).id),
    ).toBeDefined();
    expect(await joined.get("meeting", secret.id)).toBeUndefined();
    expect(await ana.get("meeting", secret.id)).toMatchObject({
      creatorId: ana.personId,
    });
    expect(await ana.get("actionItem", item.id)).toBeUndefined();
  });

  test("a meeting that the company has invited them to stays one meeting", async () => {
    const meeting = sample.meeting(ana);
    const guest = sample.guest(ana, { email: gia.email });
    await ana.write(meeting, guest, sample.participant(meeting, guest));
    const { note } = await bringTwinOf(meeting);

    expect(await ana.get("noteBlock", note.id)).toMatchObject({
      meetingId: meeting.id,
    });
  });
});
