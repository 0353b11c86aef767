import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { expect, it } from "vitest";

import { HOUR } from "../time/duration";
import { update } from "./change";

async function openProfile() {
  const device = await openTestDevice();
  return {
    ...device,
    write: (fields) =>
      device.edit((editor) =>
        editor.change([update("person", device.personId, fields)]),
      ),
    read: () => device.reader.get("person", device.personId),
  };
}

it("stores text as it would have been typed", async () => {
  const { write, read } = await openProfile();
  await write({
    name: "\ufeff Jose\u0301\u00a0\r\n Ruiz\u0000\ud83d ",
    email: " ANA@Example.com\u200b",
  });
  expect(await read()).toMatchObject({
    name: "José Ruiz",
    email: "ana@example.com",
  });
});

it("counts an emoji as one character, and refuses one past the limit", async () => {
  const { write, read } = await openProfile();
  await write({ name: "😀".repeat(300) });
  await expect(write({ name: "x".repeat(301) })).rejects.toThrow("nameTooLong");
  expect((await read()).name).toBe("😀".repeat(300));
});

it("refuses a write to a field that is set only on creation", async () => {
  const { write, personId } = await openProfile();
  await expect(write({ creatorId: personId })).rejects.toThrow("invalidValue");
});

it("lets an edit win although the clock went back", async () => {
  const { write, read, clock } = await openProfile();
  await write({ name: "First" });
  clock.advance(-HOUR);
  await write({ name: "Second" });
  expect((await read()).name).toBe("Second");
});
