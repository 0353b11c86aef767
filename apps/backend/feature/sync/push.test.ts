import { keyOf, sample } from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import {
  createSyncTeam,
  recordsIn,
  sealed,
} from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { DAY, HOUR, MINUTE } from "@minutewell/domain/time/duration";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

describe.each(testBackends)("on $name", ({ open }) => {
  let backend;
  let ana;
  let ben;
  let meeting;
  beforeAll(async () => {
    backend = await open();
    return backend.close;
  });
  beforeEach(async () => {
    [ana, ben] = await createSyncTeam(backend, ["Ana", "Ben"]);
    meeting = sample.meeting(ana);
    await ana.write(meeting, sample.participant(meeting, ben));
  });

  const rename = (title) => [update("meeting", meeting.id, { title })];
  const title = async () => (await ana.get("meeting", meeting.id)).title;

  test("a retry is answered again and undoes no newer edit", async () => {
    const first = ana.change(rename("First"));
    await Promise.all([ana.push(first, first), ana.push(first)]);
    await ben.attempt(rename("Second"));

    const reply = await ana.push(first);
    expect(reply.results).toEqual([{ id: first.id, outcome: "applied" }]);
    expect(recordsIn(reply).get(keyOf(meeting)).title).toBe("Second");
  });

  test("the later edit wins, whichever arrives first and however fast a clock is", async () => {
    const now = backend.clock.now();
    await ben.attempt(rename("Fast clock"), { editedAt: now + HOUR });
    backend.clock.advance(2 * MINUTE);
    await ana.attempt(rename("Latest"));
    await ben.attempt(rename("Made offline"), { editedAt: now + MINUTE });
    expect(await title()).toBe("Latest");
  });

  test("neither a wrong clock nor a late upload hides a note from the cursor", async () => {
    for (const offset of [365 * DAY, 0, -10 * MINUTE]) {
      const note = sample.note(meeting, ben);
      await ben.attempt([note], { editedAt: backend.clock.now() + offset });
      expect(await ana.get("noteBlock", note.id)).toBeDefined();
    }
  });

  test("of two crossed edits the later shows, and the other is kept", async () => {
    const note = sample.note(meeting, ana);
    await ana.write(note);
    await ana.write(
      update("noteBlock", note.id, { body: "Launch June" }, { from: null }),
    );
    await ben.write(
      update("noteBlock", note.id, { body: "Launch July" }, { from: null }),
    );
    expect(await ana.get("noteBlock", note.id)).toMatchObject({
      bodyCiphertext: sealed("Launch July"),
      editorId: ben.personId,
      replaced: [
        { bodyCiphertext: sealed("Launch June"), editorId: ana.personId },
      ],
    });
  });

  test("an earlier edit that arrives later is the one kept aside", async () => {
    const note = sample.note(meeting, ana);
    const edit = (body) =>
      update("noteBlock", note.id, { body }, { from: null });
    await ana.write(note, edit("Launch July"));
    await ben.attempt([edit("Launch June")], {
      editedAt: backend.clock.now() - MINUTE,
    });
    expect(await ana.get("noteBlock", note.id)).toMatchObject({
      bodyCiphertext: sealed("Launch July"),
      replaced: [{ bodyCiphertext: sealed("Launch June") }],
      editTimes: { body: backend.clock.now() },
    });
  });

  test("two people pressing Next move one topic", async () => {
    const topic = sample.topic(meeting);
    await ana.write(topic);
    const next = (actualSeconds) => [
      update("agendaTopic", topic.id, { actualSeconds }),
      update(
        "meeting",
        meeting.id,
        {
          timer: {
            topicId: topic.id,
            startedAt: actualSeconds,
            bankedSeconds: 0,
            paused: false,
          },
        },
        { from: null },
      ),
    ];
    const outcomes = await Promise.all([
      ana.attempt(next(1)),
      ben.attempt(next(2)),
    ]);
    expect(outcomes.toSorted()).toEqual(["applied", "superseded"]);
    const winner = outcomes.indexOf("applied") + 1;
    expect((await ben.get("meeting", meeting.id)).timer.startedAt).toBe(winner);
    expect((await ben.get("agendaTopic", topic.id)).actualSeconds).toBe(winner);
  });

  test("ending twice carries open items once, past deleted and ended weeks, to those who attend", async () => {
    const series = sample.series(ana);
    const now = backend.clock.now();
    const states = [
      {},
      { deleted: true },
      { status: "ended", endedAt: now - HOUR },
      {},
    ];
    const weeks = states.map((state, week) =>
      sample.meeting(ana, {
        seriesId: series.id,
        startAt: now + week * 7 * DAY,
        ...state,
      }),
    );
    const [first, , , last] = weeks;
    const items = ["open", "open", "done"].map((status) =>
      sample.item(first, ana, { status }),
    );
    await ana.write(series, ...weeks, ...items, sample.participant(last, ben));

    const end = update("meeting", first.id, { status: "ended", endedAt: now });
    await ana.write(end);
    await ana.write(end);
    const late = sample.item(first, ana);
    await ana.write(late);

    const carried = {
      meetingId: last.id,
      originMeetingId: first.id,
      meetingIds: [first.id, last.id],
    };
    const held = await ben.pull();
    expect([...items, late].map((item) => held.get(keyOf(item)))).toMatchObject(
      [carried, carried, undefined, carried],
    );
  });

  test("a refused change leaves no trace and holds up no other", async () => {
    const topic = sample.topic(meeting);
    const note = sample.note(meeting, ben, { topicId: topic.id });
    const { results } = await ben.push(
      ben.change([topic, ...rename("Lost"), sample.note(meeting, ana)]),
      ben.change(rename("")),
      { ...ben.change([]), writes: [{ entity: "user" }, null] },
      ben.change([note]),
    );
    expect(results.map(({ code }) => code)).toEqual([
      "notAllowed",
      "titleRequired",
      "invalidValue",
      undefined,
    ]);
    expect(await title()).toBe("Planning");
    expect(await ana.get("agendaTopic", topic.id)).toBeUndefined();
    expect(await ana.get("noteBlock", note.id)).toMatchObject({
      topicId: null,
    });
  });

  test("an expired trial can read, and its edits go through once it is extended", async () => {
    const waiting = ana.change(rename("Waited"));
    backend.clock.advance(14 * DAY);
    await expect(ana.push(waiting)).rejects.toThrow("trialExpired");
    expect(await title()).toBe("Planning");

    const trialEndsAt = await backend.companies.extendTrial(ana.companyId, 7);
    expect(await ben.get("company", ana.companyId)).toMatchObject({
      trialEndsAt,
    });
    await ana.push(waiting);
    expect(await title()).toBe("Waited");
  });
});
