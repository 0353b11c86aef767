import { sample } from "@minutewell/dev/testing/sampleWrites";
import { readDueItems } from "@minutewell/domain/actionItem/readDueItems";
import { update } from "@minutewell/domain/change/change";
import { expect, test, vi } from "vitest";

import { openCountingDevice } from "../testing/countingDevice";
import { followDueItems } from "./followDueItems";

test("after the first read, an edit costs its own item however many are due", async () => {
  const me = await openCountingDevice();
  const gia = await me.addGuest("Gia");
  const meeting = sample.meeting(me);
  const items = Array.from({ length: 50 }, () => sample.item(meeting, me));
  await me.add([meeting, ...items]);
  const onChange = vi.fn();
  const due = followDueItems(me, me.personId, onChange);
  async function recordsToAnswer(lastDate) {
    const { result, records } = await me.count(() => due.read(lastDate));
    const whole = await readDueItems(me.reader, me.personId, lastDate);
    expect(new Set(result)).toEqual(new Set(whole));
    return records;
  }
  await recordsToAnswer("2027-03-01");

  const edits = [
    { status: "done" },
    { status: "open" },
    { removed: true },
    { removed: false },
    { ownerId: gia.personId },
    { ownerId: me.personId },
    { dueDate: "2027-03-01" },
    { dueDate: "2027-03-02" },
  ].map((fields) => update("actionItem", items[0].id, fields));
  for (const write of [...edits, sample.item(meeting, me)]) {
    onChange.mockClear();
    await me.add([write]);
    expect(onChange).toHaveBeenCalledOnce();
    expect(await recordsToAnswer("2027-03-01")).toBe(2);
  }
  expect(await recordsToAnswer("2027-03-02")).toBeGreaterThan(50);
});
