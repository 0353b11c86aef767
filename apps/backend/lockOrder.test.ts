import { TEST_PASSWORD } from "@minutewell/dev/server/createTeam";
import { codeIn } from "@minutewell/dev/testing/codeIn";
import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { connect } from "@minutewell/drizzle/connection";
import { changePasswordEndpoint } from "@minutewell/protocol/account/accountEndpoints";
import { removeMemberEndpoint } from "@minutewell/protocol/account/departureEndpoints";
import {
  acceptInvitationEndpoint,
  inviteEndpoint,
  receivedInvitationsEndpoint,
} from "@minutewell/protocol/account/invitationEndpoints";
import {
  confirmCodeEndpoint,
  passwordSignInEndpoint,
} from "@minutewell/protocol/account/signInEndpoints";
import { connectEndpoint } from "@minutewell/protocol/connection/connectionEndpoints";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";

import { setUpConnections } from "./feature/connection/testing/connectionScene";
import { runReminderJob } from "./feature/reminder/testing/reminderScene";

const openScene = await setUpConnections();
let scene, backend, ana, ben;
beforeEach(async () => {
  scene = await openScene("google", openPostgresBackend);
  ({ backend, ana, ben } = scene);
});

/** Holds the transaction of `first` after one of its calls, until `second` has ended or waits for it. */
async function cross(first, after, second) {
  const sql = connect(backend.config.DATABASE_URL, 1).$client;
  onTestFinished(() => sql.end());
  const waiting = () => sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const { database } = backend.ports;
  const { transaction } = database;
  const [repository, method] = after.split(".");
  let crossing;
  let hasEnded = false;

  database.transaction = (work) =>
    transaction((tx) => {
      const call = tx[repository][method];
      tx[repository][method] = async (...input) => {
        const result = await call(...input);
        if (crossing) return result;
        crossing = second();
        void Promise.allSettled([crossing]).then(() => (hasEnded = true));
        await vi.waitUntil(async () => hasEnded || (await waiting()).length, {
          timeout: 20_000,
        });
        return result;
      };
      return work(tx);
    });
  return [await first(), await crossing];
}

const removeBen = () =>
  ana.api.call(removeMemberEndpoint, { params: { userId: ben.userId } });

async function signIn({ email }) {
  const post = (endpoint, body) => backend.client().call(endpoint, { body });
  const login = { email, password: TEST_PASSWORD };
  const { challenge, ...reply } = await post(passwordSignInEndpoint, login);
  if (!challenge) return reply;
  const code = codeIn(backend.mailer.sent.at(-1));
  return post(confirmCodeEndpoint, { challenge, code });
}

/** With another session for it to end. */
async function changePassword(user) {
  await signIn(user);
  await user.api.call(changePasswordEndpoint, {
    body: { password: TEST_PASSWORD, newPassword: "start-on-time" },
  });
}

async function inviteGia(fields = {}) {
  const [gia] = await createSyncTeam(backend, [{ name: "Gia", ...fields }]);
  await ana.api.call(inviteEndpoint, { body: { emails: [gia.email] } });
  const [{ id }] = await gia.api.call(receivedInvitationsEndpoint, {});
  const accept = () =>
    gia.api.call(acceptInvitationEndpoint, { params: { id } });
  return { gia, accept };
}

test("a member is removed while they change their password", async () => {
  await cross(() => changePassword(ben), "users.update", removeBen);
  await expect(ben.pull()).rejects.toThrow("membershipEnded");
});

test("a member is removed while they are reminded", async () => {
  const meeting = sample.meeting(ben);
  await ben.write(meeting, sample.item(meeting, ben));
  backend.clock.set("2027-02-09T12:00Z");
  await runReminderJob(backend);
  backend.clock.set("2027-02-10T12:00Z");

  await cross(() => runReminderJob(backend), "reminders.claim", removeBen);
  await expect(ben.pull()).rejects.toThrow("membershipEnded");
});

test("a member is removed while they connect their calendar again", async () => {
  await scene.connect(ben);
  const grant = await scene.consent(ben);
  const reconnect = () => ben.api.call(connectEndpoint, grant);

  await cross(reconnect, "connections.delete", removeBen);
  const { connections } = backend.ports.database;
  expect(await connections.listOf([ben.userId])).toEqual([]);
});

test("a user joins a company while they change their password", async () => {
  const { gia, accept } = await inviteGia();
  const [, joined] = await cross(
    () => changePassword(gia),
    "users.update",
    accept,
  );
  expect(joined.company.id).toBe(ana.companyId);
});

test.each([
  ["before", false, "steps.save"],
  ["after", false, "users.update"],
  ["before", true, "steps.save"],
  ["after", true, "users.update"],
])(
  "a sign-in just %s the user moves (two-factor: %s) cannot write under the old key",
  async (_, twoFactor, after) => {
    const { gia, accept } = await inviteGia({ twoFactor });
    const [joined, { token, companyKey }] = await cross(accept, after, () =>
      signIn(gia),
    );
    const keyInUse = await backend.sessions.authenticate(token).then(
      () => companyKey,
      ({ code }) => code,
    );
    expect(keyInUse).toBeOneOf([joined.companyKey, "signedOut"]);
  },
);
