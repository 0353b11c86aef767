import type {
  TeamMember,
  TeamOptions,
} from "@minutewell/dev/server/createTeam";
import { sample } from "@minutewell/dev/testing/sampleWrites";
import type { TestBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncClient } from "@minutewell/dev/testing/testSyncClient";
import { registerDeviceEndpoint } from "@minutewell/protocol/push/pushEndpoints";

export const runReminderJob = ({ jobs }: Pick<TestBackend, "jobs">) =>
  jobs.find(({ name }) => name === "sendReminders")?.run({});

/** Ana has a meeting, in which she gives items to an owner who was not invited. */
export async function openReminderScene(
  backend: TestBackend,
  member: TeamMember = "Ben",
  company?: TeamOptions,
) {
  const team = await backend.createTeam(["Ana", member], company);
  const ana = createSyncClient(backend, team[0]);
  const owner = createSyncClient(backend, team[1]);
  const meeting = sample.meeting(ana);
  await ana.write(meeting);
  const { push } = backend.ports.database;

  return {
    ana,
    owner,
    meeting,
    /** By default as an upload would, which sends no notice. */
    async give(fields = {}, editedAt = 0) {
      const item = sample.item(meeting, ana, {
        ownerId: owner.personId,
        ...fields,
      });
      await ana.attempt([item], { editedAt });
      return item.id;
    },
    register: (device = {}, api = owner.api) =>
      api.call(registerDeviceEndpoint, {
        body: { token: "phone", enabled: true, digests: [], ...device },
      }),
    held: async () =>
      (await push.heldFor([owner.userId], backend.clock.now())).map(
        ({ reminder }) => reminder,
      ),
    async mails(address = owner.email) {
      await backend.runJobs();
      return backend.mailer.sent.filter(({ to }) => to === address);
    },
  };
}
