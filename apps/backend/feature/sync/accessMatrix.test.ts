import {
  keyOf,
  sample,
  sampleOfEverything,
} from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import {
  createSyncTeam,
  recordsIn,
} from "@minutewell/dev/testing/testSyncClient";
import { create, update } from "@minutewell/domain/change/change";
import { entityNames } from "@minutewell/domain/record/entityDefinition";
import { v7 } from "uuid";
import { beforeAll, describe, expect, test } from "vitest";

const edits = {
  company: { trialEndsAt: 4_000_000_000_000 },
  person: { name: "Changed" },
  series: { title: "Changed" },
  seriesInvitee: { order: 7 },
  seriesTopic: { title: "Changed" },
  kpi: { name: "Changed" },
  meeting: { title: "Changed" },
  participant: { attended: true },
  agendaTopic: { title: "Changed" },
  noteBlock: { body: "Changed" },
  actionItem: { title: "Changed" },
  attachment: { deleted: true },
  kpiValue: { value: "1" },
  taskLink: { connected: false },
};

describe.each(testBackends)("on $name", ({ open }) => {
  let backend;
  beforeAll(async () => {
    backend = await open();
    return backend.close;
  });

  describe.each(["an admin who was not invited", "another company's user"])(
    "%s",
    (who) => {
      let ana;
      let outsider;
      let stream;
      let secrets;
      let hidden;

      beforeAll(async () => {
        let admin;
        [admin, ana] = await createSyncTeam(backend, ["Dev", "Ana"]);
        [outsider] = who.includes("admin")
          ? [admin]
          : await createSyncTeam(backend, ["Eve"]);
        stream = await outsider.listen();

        const everything = sampleOfEverything(ana);
        await ana.write(...Object.values(everything));
        const taskLink = create("taskLink", v7(), {
          userId: ana.userId,
          provider: "msTodo",
          connected: true,
        });
        await backend.ports.database.transaction((tx) =>
          backend.records.edit(tx, ana.companyId, ({ records }) =>
            records.put("taskLink", {
              ...taskLink.fields,
              id: taskLink.id,
              editTimes: {},
            }),
          ),
        );
        const company = create("company", ana.companyId, {
          name: "Taken",
          trialEndsAt: 1,
          memberIds: [outsider.userId],
          adminId: outsider.userId,
        });
        secrets = { ...everything, taskLink, company };
        hidden = Object.values(secrets)
          .filter(({ id }) => id !== outsider.companyId)
          .map(({ id }) => id);
      });

      const leaksIn = (sent) =>
        hidden.filter((id) => JSON.stringify(sent).includes(id));

      test.each(entityNames)(
        "can neither pull nor change a %s",
        async (entity) => {
          const { id } = secrets[entity];
          const before = await ana.get(entity, id);
          expect(before).toBeDefined();

          const reply = await outsider.push(
            outsider.change([update(entity, id, edits[entity])]),
            outsider.change([update(entity, id, {})]),
            outsider.change([secrets[entity]]),
          );
          expect(reply.results.map(({ outcome }) => outcome)).toEqual(
            Array(3).fill("refused"),
          );
          expect(leaksIn([reply, ...(await outsider.pull())])).toEqual([]);
          expect(await ana.get(entity, id)).toEqual(before);
        },
      );

      test("gains nothing by naming an id", async () => {
        const { meeting, series, person, kpi, agendaTopic, seriesTopic } =
          secrets;
        const own = sample.meeting(outsider);
        const ownSeries = sample.series(outsider);
        const attempts = [
          sample.participant(meeting, outsider),
          sample.topic(meeting),
          sample.note(meeting, outsider),
          sample.attachment(meeting, outsider),
          sample.item(meeting, outsider),
          sample.item(own, outsider, { meetingIds: [own.id, meeting.id] }),
          sample.item(own, outsider, { seriesId: series.id }),
          sample.item(own, outsider, { ownerId: person.id }),
          sample.invitee(series, outsider),
          sample.invitee(ownSeries, person),
          sample.standingTopic(series),
          sample.kpi(series),
          sample.meeting(outsider, { seriesId: series.id }),
          update("meeting", own.id, { seriesId: series.id }),
          sample.participant(own, person),
          sample.topic(own, { seriesTopicId: seriesTopic.id }),
          sample.value(kpi, own),
          sample.guest(person),
        ];
        const before = await ana.pull();
        const reply = await outsider.push(
          ...attempts.map((write) => outsider.change([own, ownSeries, write])),
        );
        expect(reply.results.map(({ code }) => code)).toEqual(
          attempts.map(() => "recordGone"),
        );

        await outsider.attempt([
          own,
          sample.note(own, outsider, { topicId: agendaTopic.id }),
        ]);
        expect(leaksIn([reply, ...(await outsider.pull())])).toEqual([]);
        expect(await ana.pull()).toEqual(before);
      });

      test("is streamed none of it", async () => {
        await ana.write(
          update("meeting", secrets.meeting.id, { deleted: true }),
        );
        const last = sample.meeting(outsider);
        await outsider.write(last);
        const events = [stream.first];
        while (!recordsIn(events.at(-1)).has(keyOf(last))) {
          events.push(await stream.next());
        }
        expect(leaksIn(events)).toEqual([]);
      });
    },
  );
});
