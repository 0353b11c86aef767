import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { pullEndpoint } from "@minutewell/protocol/sync/syncEndpoints";
import { expect, test, vi } from "vitest";

async function afterFirstPage() {
  const backend = openMemoryBackend();
  const [ana, ben] = await createSyncTeam(backend, ["Ana", "Ben"]);
  const meeting = sample.meeting(ana);
  const invitation = sample.participant(meeting, ben);
  const notes = Array.from({ length: 2_100 }, () => sample.note(meeting, ana));
  await ana.write(meeting, invitation, ...notes);
  const { cursor } = await ben.api.call(pullEndpoint, { query: { since: 0 } });
  return {
    feed: backend.ports.database.feed,
    uninvite: () =>
      ana.write(update("participant", invitation.id, { removed: true })),
    nextPage: () => ben.api.call(pullEndpoint, { query: cursor }),
  };
}

test("the next page is read before it is asked for", async () => {
  const { feed, nextPage } = await afterFirstPage();
  const read = vi.spyOn(feed, "page");
  expect((await nextPage()).records.noteBlock.length).toBeGreaterThan(100);
  expect(read).not.toHaveBeenCalled();
});

test("a page read ahead shows nothing that its user has lost since", async () => {
  const { uninvite, nextPage } = await afterFirstPage();
  await uninvite();
  const { records, removals } = await nextPage();
  expect(records).toEqual({});
  expect(removals).toHaveLength(2_000);
});
