import { nodeCipher } from "@minutewell/dev/testing/nodeCipher";
import { expect, test, vi } from "vitest";

import { createNoteSeal } from "./noteSeal";

test("the echo of a note needs no decrypting, and stands for no other text", async () => {
  const cipher = await nodeCipher.withKey(Buffer.alloc(32).toString("base64"));
  const decrypt = vi.spyOn(cipher, "open");
  const notes = createNoteSeal(cipher, { companyId: "c", keyVersion: 1 });
  const [{ writes }] = await notes.seal([
    {
      writes: ["First", "Second"].map((body) => ({
        entity: "noteBlock",
        id: "a",
        fields: { body },
      })),
    },
  ]);
  const open = async (id, { fields }) => {
    const noteBlock = [{ id, ...fields, replaced: [] }];
    const { records } = await notes.open({ records: { noteBlock } });
    return records.noteBlock[0].body;
  };

  expect(await open("a", writes[1])).toBe("Second");
  expect(decrypt).not.toHaveBeenCalled();
  expect(await open("a", writes[0])).toBe("First");
  expect(await open("b", writes[1])).not.toBe("Second");
});

test("a retried push is not encrypted again, and a changed text is", async () => {
  const cipher = await nodeCipher.withKey(Buffer.alloc(32).toString("base64"));
  const notes = createNoteSeal(cipher, { companyId: "c", keyVersion: 1 });
  const seal = (body) =>
    notes.seal([
      { writes: [{ entity: "noteBlock", id: "a", fields: { body } }] },
    ]);

  const first = await seal("First");
  expect(await seal("First")).toEqual(first);
  expect(await seal("Second")).not.toEqual(first);
});
