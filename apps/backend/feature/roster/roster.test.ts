import {
  keyOf,
  sample,
  sampleOfEverything,
} from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { DAY } from "@minutewell/domain/time/duration";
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

  test("a lone user's records come along, still private, and the old company goes later", async () => {
    const made = sampleOfEverything(gia);
    await gia.write(...Object.values(made));
    await backend.ports.database.transaction((tx) =>
      backend.records.edit(tx, gia.companyId, async ({ records }) => {
        const file = await records.require("attachment", made.attachment.id);
        await records.put("attachment", { ...file, remoteKey: "stored" });
      }),
    );

    const joined = await gia.join(ana);
    expect(await joined.get("noteBlock", made.noteBlock.id)).toBeUndefined();
    await joined.write(...Object.values(made));
    backend.clock.advance(31 * DAY);
    await backend.runJobs();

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

  test("bringing a meeting with a taken id opens nothing", async () => {
    const secret = sample.meeting(ana);
    await ana.write(secret);
    const item = sample.item(secret, gia);
    await gia.write(
      { ...sample.meeting(gia), id: secret.id },
      sample.participant(secret, gia),
      item,
    );

    expect(
      await (await gia.join(ana)).get("meeting", secret.id),
    ).toBeUndefined();
    expect(await ana.get("meeting", secret.id)).toMatchObject({
      creatorId: ana.personId,
    });
    expect(await ana.get("actionItem", item.id)).toBeUndefined();
  });
});
