import { sampleOfEverything } from "@minutewell/dev/testing/sampleWrites";
import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { writableShape } from "@minutewell/domain/change/writeSchemas";
import { entityNames } from "@minutewell/domain/record/entityDefinition";
import { ApiError } from "@minutewell/protocol/apiError";
import fc from "fast-check";
import { v7 } from "uuid";
import { afterAll, expect, test, vi } from "vitest";
import { z } from "zod";

import { anyInput } from "./testing/anyInput";
import { listRoutes, parametersOf } from "./testing/listRoutes";

const numRuns = Number(process.env.FUZZ_RUNS ?? 30);

const provider = {
  clientId: "fuzz",
  authorizationEndpoint: "https://provider.invalid",
  offline: { scopes: [], params: {} },
  redeem: () => Promise.reject(new ApiError("providerRefused")),
  refresh: async () => null,
};
const backend = await openPostgresBackend({
  identityProviders: { google: provider, microsoft: provider },
});
const loggedError = vi.spyOn(backend.ports.logger, "error");
afterAll(() => backend.close());

async function openCompany() {
  const [ana, ben] = await createSyncTeam(backend, ["Ana", "Ben"]);
  const samples = sampleOfEverything(ana);
  await ana.write(...Object.values(samples));
  const ids = [
    ...[
      ana.userId,
      ana.personId,
      ana.companyId,
      ben.userId,
      ben.personId,
      v7(),
    ],
    ...Object.values(samples).map(({ id }) => id),
  ];
  return { ana, ben, samples, ids };
}

function urlOf({ path }, parameters) {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(parameters ?? {})) {
    query.set(name, typeof value === "string" ? value : JSON.stringify(value));
  }
  const filled = path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(query.get(name)),
  );
  return `${filled}?${query}`;
}

async function expectJobsToPass() {
  await backend.runJobs();
  expect(loggedError.mock.calls.splice(0)).toEqual([]);
}

test.each(listRoutes(backend.app))(
  "$method $path never fails",
  async (route) => {
    const { ana, ids } = await openCompany();
    const { schema = {} } =
      route.requestBody?.content["application/json"] ?? {};
    const request = fc.record({
      parameters: anyInput(parametersOf(route), ids),
      json: anyInput(schema, ids),
      cutAt: fc.oneof(
        { weight: 9, arbitrary: fc.constant(undefined) },
        fc.nat(9),
      ),
    });

    for (const sent of fc.sample(request, { numRuns })) {
      const reply = await backend.fetch(urlOf(route, sent.parameters), {
        method: route.method,
        headers: {
          Authorization: `Bearer ${ana.credentials.token}`,
          "Content-Type": "application/json",
        },
        body:
          route.requestBody && JSON.stringify(sent.json).slice(0, sent.cutAt),
      });
      await reply.body?.cancel();
      expect(reply.status, JSON.stringify(sent)).toBeLessThan(500);
    }
    await expectJobsToPass();
  },
);

test.each(entityNames)(
  "no write to a %s fails a push or a pull",
  async (entity) => {
    const { ana, ben, samples, ids } = await openCompany();
    const known = samples[entity] ?? { id: ana.companyId, fields: {} };
    const anyWrite = ["create", "update"].map((action) => {
      const shape = z.toJSONSchema(z.object(writableShape(entity, action)));
      const anyField = Object.entries(shape.properties).map(([name, field]) =>
        fc.tuple(fc.constant(name), anyInput(field, ids)),
      );
      return fc
        .array(fc.oneof(...anyField), { minLength: 1, maxLength: 3 })
        .map((fields) => ({
          action,
          entity,
          id: action === "create" ? v7() : known.id,
          fields: {
            ...(action === "create" && known.fields),
            ...Object.fromEntries(fields),
          },
        }));
    });
    const editedAt = fc.constantFrom(0, -1, 0.5, 1e308, backend.clock.now());

    const changes = fc.record({ write: fc.oneof(...anyWrite), editedAt });
    for (const { write, editedAt } of fc.sample(changes, { numRuns })) {
      const pushed = ana.attempt([write], { editedAt });
      await expect(pushed, JSON.stringify(write)).resolves.toBeTypeOf("string");
    }
    await Promise.all([ana.pull(), ben.pull()]);
    await expectJobsToPass();
  },
);
