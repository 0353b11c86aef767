import { createTeam } from "@minutewell/dev/server/createTeam";
import { test as base, expect } from "@playwright/test";

import { tab } from "./controls";
import { watchInbox } from "./inbox";
import { startServer } from "./server";

export const test = base.extend({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright requires the pattern
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  baseURL: async ({ server }, use) => {
    await use(server.url);
    server.clock.set(Date.now());
  },
  inbox: ({ server }, use) => use(watchInbox(server.inbox)),

  /** `createTeam(["Ana Ruiz", "Ben Okafor"])` gives each member's credentials. */
  createTeam: ({ server }, use) =>
    use((members, company) =>
      createTeam(server, server.ports.database, members, company),
    ),

  // biome-ignore lint/correctness/noEmptyPattern: Playwright requires the pattern
  failOnCrash: async ({}, use) => {
    const crashes = [];
    await use((page) =>
      page.on("pageerror", (error) => crashes.push(error.stack)),
    );
    expect(crashes).toEqual([]);
  },
  page: ({ page, failOnCrash }, use) => use(failOnCrash(page)),

  /**
   * Opens the app on another device: signed in with a member's credentials, or
   * on Welcome without. `prepare(page)` runs before the app loads.
   */
  openDevice: async ({ browser, server, failOnCrash }, use) => {
    const contexts = [];
    await use(async (member?, { prepare, ...options } = {}) => {
      const storageState = member && (await signedInState(server, member));
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      const page = failOnCrash(await context.newPage());
      await prepare?.(page);
      await page.goto("/");
      if (member) await expect(tab(page, "Meetings")).toBeVisible();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

// Each device gets a session of its own, as if it had signed in.
async function signedInState({ ports: { database }, sessions, url }, member) {
  const user = await database.users.find(member.user.id);
  const signIn = { ...(await sessions.open(database, user)), serverUrl: url };
  const account = {
    storeName: "account",
    personId: user.personId,
    userId: user.id,
  };
  const localStorage = [
    { name: "signIn", value: JSON.stringify(signIn) },
    { name: "profiles", value: JSON.stringify({ account }) },
  ];
  return { cookies: [], origins: [{ origin: url, localStorage }] };
}
