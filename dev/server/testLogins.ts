import { isTrialEnding, TRIAL_DAYS } from "@minutewell/domain/company/trial";
import { DAY } from "@minutewell/domain/time/duration";

import { seedDemoCompany } from "../demo/seedDemoCompany";
import { createTeam } from "./createTeam";
import type { DevBackend } from "./devBackend";

export const testLogins = {
  admin: { name: "Ana Ruiz", email: "ana@example.com" },
  teammate: { name: "Ben Okafor", email: "ben@example.com" },
  "two-factor": {
    name: "Cleo Lindqvist",
    email: "cleo@example.com",
    twoFactor: true,
  },
  "expired trial": { name: "Eli Novak", email: "eli@example.com" },
};

/** Creates the test logins and the demo company once, and keeps its trial from running out. */
export async function seedTestLogins(backend: DevBackend): Promise<void> {
  const { database, clock } = backend.ports;
  const { admin, teammate } = testLogins;

  const seeded = await database.users.findByEmail(admin.email);
  if (seeded) {
    const { company } = await backend.companies.readTeam(seeded.companyId);
    if (isTrialEnding(company, clock.now())) {
      await backend.companies.extendTrial(company.id, TRIAL_DAYS);
    }
    return;
  }

  const team = await createTeam(backend, database, [
    admin,
    teammate,
    testLogins["two-factor"],
  ]);
  await seedDemoCompany({ connection: { serverUrl: backend.url } }, team, {
    now: clock.now(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  await createTeam(backend, database, [testLogins["expired trial"]], {
    name: "Lapsed & Co",
    trialEndsAt: clock.now() - DAY,
  });
}
