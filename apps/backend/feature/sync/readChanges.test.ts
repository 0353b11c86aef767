import { sample } from "@minutewell/dev/testing/sampleWrites";
import { update } from "@minutewell/domain/change/change";
import { v7 } from "uuid";
import { describe, expect, test, vi } from "vitest";

import { readChanges } from "./readChanges";

const id = v7();
const writesWithList = {
  meetingIds: (meetingIds) =>
    sample.item({ id }, { personId: id }, { meetingIds }),
  memberIds: (memberIds) => update("company", id, { memberIds }),
  deliveries: (deliveries) =>
    update("meeting", id, {
      mailing: { edition: 1, fingerprint: id, deliveries },
    }),
};

describe.each(Object.entries(writesWithList))("%s", (_, writeWith) => {
  test.each([0, "A", {}])("is refused at its first entry of %o", (entry) => {
    const list = [entry, entry];
    const get = vi.fn(() => entry);
    Object.defineProperty(list, 1, { get });
    const change = { id, sequence: 1, editedAt: 1, writes: [writeWith(list)] };

    expect(readChanges([change])).toMatchObject([{ fault: "invalidValue" }]);
    expect(get).not.toHaveBeenCalled();
  });
});
