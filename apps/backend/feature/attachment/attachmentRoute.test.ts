import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";

import { sample } from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { limits } from "@minutewell/domain/limits";
import { DAY } from "@minutewell/domain/time/duration";
import { beforeAll, describe, expect, test } from "vitest";

describe.each(testBackends)("attachments on $name", ({ open }) => {
  let backend: Awaited<ReturnType<typeof open>>;
  beforeAll(async () => {
    backend = await open();
    return backend.close;
  });

  const request = (user, path, init?) =>
    backend.fetch(path, {
      ...init,
      headers: { Authorization: `Bearer ${user.credentials.token}` },
    });
  const upload = (user, { id }, body = "hello") =>
    request(user, `/attachments?id=${id}`, { method: "POST", body });
  const download = (user, { id }) => request(user, `/attachments/${id}`);
  const statusOf = async (reply) => (await reply).status;
  const storedKeys = () =>
    Readable.from(backend.ports.media.list())
      .map(({ key }) => key)
      .toArray();
  const sweep = () =>
    backend.jobs.find(({ name }) => name === "sweepMedia").run({}, {});

  async function attach(user, fields = {}, guests = []) {
    const meeting = sample.meeting(user);
    const file = sample.attachment(meeting, user, { sizeBytes: 5, ...fields });
    const invited = guests.map((guest) => sample.participant(meeting, guest));
    await user.write(meeting, ...invited, file);
    return { ...file, meetingId: meeting.id };
  }

  async function store(user) {
    const file = await attach(user);
    return { ...file, ...(await (await upload(user, file)).json()) };
  }

  test("only whoever attached a file uploads it, and only the meeting's people get it", async () => {
    const [ana, ben, cleo] = await createSyncTeam(backend, [
      "Ana",
      "Ben",
      "Cleo",
    ]);
    const [outsider] = await createSyncTeam(backend, ["Otto"]);
    const file = await attach(ana, {}, [ben]);
    expect(await statusOf(download(ben, file))).toBe(404);
    expect(await statusOf(upload(ben, file))).toBe(422);

    const replies = await Promise.all([upload(ana, file), upload(ana, file)]);
    replies.push(await upload(ana, file, "other"));
    const { remoteKey } = await ben.get("attachment", file.id);
    for (const reply of replies)
      expect(await reply.json()).toEqual({ remoteKey });
    expect(await storedKeys()).toEqual([remoteKey]);
    expect(await (await download(ben, file)).text()).toBe("hello");
    const head = await request(ben, `/attachments/${file.id}`, {
      method: "HEAD",
    });
    expect(head.headers.get("Content-Length")).toBe("5");

    for (const stranger of [cleo, outsider]) {
      expect(await statusOf(download(stranger, file))).toBe(404);
      expect(await statusOf(upload(stranger, file))).toBe(404);
    }
    expect(await statusOf(backend.fetch(`/attachments/${file.id}`))).toBe(401);
  });

  test("audio, a byte too many and a byte too few are refused and leave nothing", async () => {
    const [ana] = await createSyncTeam(backend, ["Ana"]);
    const before = await storedKeys();
    const recording = await attach(ana, { kind: "audio" });
    expect(await statusOf(upload(ana, recording))).toBe(422);

    const sizeBytes = limits.attachmentBytes;
    const file = await attach(ana, { sizeBytes });
    expect(await statusOf(upload(ana, file, Buffer.alloc(sizeBytes + 1)))).toBe(
      413,
    );
    expect(await statusOf(upload(ana, file, Buffer.alloc(sizeBytes - 1)))).toBe(
      400,
    );
    await expect(attach(ana, { sizeBytes: sizeBytes + 1 })).rejects.toThrow(
      "attachmentTooLarge",
    );
    expect(await storedKeys()).toEqual(before);
  });

  test("a file's name stays text in the headers, and no browser renders it", async () => {
    const [ana] = await createSyncTeam(backend, ["Ana"]);
    const file = await attach(ana, {
      fileName: `<b>Zoë's</b>";\r\nSet-Cookie: a=1.html`,
      mimeType: "text/html",
    });
    await upload(ana, file);
    const { headers } = await download(ana, file);
    expect(headers.has("Set-Cookie")).toBe(false);
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-disposition":
        "attachment; filename*=UTF-8''b%20Zo%C3%AB%27s%20b%20%3B%20Set-Cookie%20a%3D1.html",
      "content-type": "application/octet-stream",
      "x-content-type-options": "nosniff",
      "cache-control": "no-store",
    });
  });

  test("the bytes go with the attachment, its meeting or the account", async () => {
    const [ana] = await createSyncTeam(backend, ["Ana"]);
    for (const remove of [
      ({ id }) => ana.write(update("attachment", id, { deleted: true })),
      ({ meetingId }) =>
        ana.write(update("meeting", meetingId, { deleted: true })),
      () => ana.deleteAccount(),
    ]) {
      const file = await store(ana);
      expect(await storedKeys()).toContain(file.remoteKey);
      await remove(file);
      await backend.runJobs();
      expect(await storedKeys()).not.toContain(file.remoteKey);
    }
  });

  test("an ended trial stops uploads but not downloads", async () => {
    const [ana] = await createSyncTeam(backend, ["Ana"]);
    const [stored, waiting] = [await store(ana), await attach(ana)];
    backend.clock.advance(15 * DAY);
    expect(await statusOf(upload(ana, waiting))).toBe(403);
    expect(await statusOf(download(ana, stored))).toBe(200);
  });

  test("the sweep takes old orphans, and spares a file that moved to another company", async () => {
    const [ana] = await createSyncTeam(backend, ["Ana"]);
    const [host] = await createSyncTeam(backend, ["Hana"]);
    const file = await store(ana);
    const moved = await ana.join(host);
    const [old, young] = [randomUUID(), randomUUID()];
    await backend.ports.media.put(old, Readable.from([]), 0);
    backend.clock.advance(31 * DAY);
    await backend.ports.media.put(young, Readable.from([]), 0);
    await backend.runJobs();
    await sweep();

    expect(await storedKeys()).toContain(young);
    expect(await storedKeys()).not.toContain(old);
    expect(await (await download(moved, file)).text()).toBe("hello");
  });
});
