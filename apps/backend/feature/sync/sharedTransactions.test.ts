import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { afterAll, expect, test } from "vitest";

import { createSharedTransactions } from "./sharedTransactions";

const backend = await openPostgresBackend();
const { database } = backend.ports;
afterAll(backend.close);

const companyIds = [];
while (companyIds.length < 10) {
  const [admin] = await backend.createTeam(["Ana"]);
  companyIds.push(admin.company.id);
}

const rename = (companyId, name) => async (tx) => {
  await tx.clocks.advance(companyId, 0);
  await tx.companies.update(companyId, { name });
  return { companyId, tx };
};

test("companies that wait together share a transaction, and each gets its own result", async () => {
  const share = createSharedTransactions(database);
  const results = await Promise.all(
    companyIds.map((id) => share(id, rename(id, "Shared"))),
  );
  expect(results.map(({ companyId }) => companyId)).toEqual(companyIds);
  expect(new Set(results.map(({ tx }) => tx)).size).toBeLessThan(5);
});

test("one company's fault undoes its own work and nobody else's", async () => {
  const share = createSharedTransactions(database);
  const faulty = companyIds[7];
  const outcomes = await Promise.allSettled(
    companyIds.map((id) =>
      share(id, async (tx) => {
        await rename(id, "Renamed")(tx);
        if (id === faulty) await tx.clocks.advance("not an id", 0);
      }),
    ),
  );
  for (const [place, id] of companyIds.entries()) {
    const { name } = await database.companies.find(id);
    expect(name === "Renamed").toBe(id !== faulty);
    expect(outcomes[place].status === "fulfilled").toBe(id !== faulty);
  }
});

test("clocks are taken in one order, whatever the order of arrival", async () => {
  const share = createSharedTransactions(database);
  const taken = new Map();
  await Promise.all(
    companyIds
      .toReversed()
      .map((id) =>
        share(id, async (tx) => taken.set(tx, [...(taken.get(tx) ?? []), id])),
      ),
  );
  const together = [...taken.values()].find(({ length }) => length > 1);
  expect(together).toEqual(together.toSorted());
});
