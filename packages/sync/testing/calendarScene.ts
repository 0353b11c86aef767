import { sampleEvent, weekly } from "@minutewell/dev/app/sampleCalendars";
import type { TeamOptions } from "@minutewell/dev/server/createTeam";
import type { TestBackend } from "@minutewell/dev/testing/testBackend";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import type { createTestNetwork } from "@minutewell/dev/testing/testNetwork";
import {
  connectCalendar,
  driveMeetings,
} from "@minutewell/domain/calendar/testing/driveCalendar";
import type { Credentials } from "@minutewell/protocol/account/credentials";
import { expect } from "vitest";

import { closing } from "./syncScene";

/** Returns a function that gives all that has been sent since. */
export function recordRequests(network: ReturnType<typeof createTestNetwork>) {
  let sent = "";
  network.intercept(async (request, send) => {
    const body = await request.clone().text();
    sent += request.url + body;
    return send();
  });
  return () => sent;
}

async function openMember(backend: TestBackend, login: Credentials) {
  const { records, ports } = backend;
  const { id: userId, personId, name, email } = login.user;
  const user = { companyId: login.company.id, userId, personId };
  const device = await closing(openTestEngine(backend, login));
  return {
    ...device,
    ...driveMeetings(device),
    login,
    name,
    email,
    phone: connectCalendar(device.mirror),
    cloud: connectCalendar(
      (command) =>
        ports.database.transaction((tx) => records.run(tx, user, command)),
      { source: "google", company: records.reader(user.companyId) },
    ),
  };
}

/** Three teammates, each with a phone's calendar and a connected one. */
export async function openCalendarTeam(
  backend: TestBackend,
  company?: TeamOptions,
) {
  const logins = await backend.createTeam(["Ana", "Ben", "Cleo"], company);
  const devices = await Promise.all(
    logins.map((login) => openMember(backend, login)),
  );
  async function syncAll() {
    for (const device of [...devices, ...devices]) {
      await device.syncNow();
      expect(await device.readRefusals(1)).toEqual([]);
    }
  }
  await syncAll();

  /** 9, 16 and 23 February. */
  function tuesdays(...people: { name: string; email: string }[]) {
    const invitees = people.map(({ name, email }) => ({
      name,
      email,
      isSelf: false,
    }));
    return weekly(
      sampleEvent("Planning", "2027-02-09T10:00Z", { invitees }),
      3,
    );
  }
  const [ana, ben, cleo] = devices;
  return { ana, ben, cleo, tuesdays, syncAll };
}
