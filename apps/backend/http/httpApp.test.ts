import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { signOutEndpoint } from "@minutewell/protocol/account/signInEndpoints";
import { afterAll, describe, expect, test } from "vitest";

const PUBLIC = [
  "GET /health",
  "GET /auth/callback",
  ...[
    "password",
    "signup",
    "2fa",
    "resend",
    "reset",
    "reset/confirm",
    "begin",
    "google",
    "microsoft",
  ].map((name) => `POST /auth/${name}`),
];

const backend = await openPostgresBackend();
afterAll(() => backend.close());
const [ana, ben] = await backend.createTeam(["Ana", "Ben"]);
await backend.client(ben.token).call(signOutEndpoint, {});

const routes = [
  ...new Set(
    backend.app.routes
      .filter(({ method }) => method !== "ALL")
      .map(({ method, path }) => `${method} ${path}`),
  ),
];

async function send(route, { token, body, headers } = {}) {
  const [method, path] = route.split(" ");
  const response = await backend.fetch(
    path.replace(/:\w+|\{\w+\}/g, ana.user.id),
    {
      method: method.toUpperCase(),
      body,
      headers: {
        "Content-Type": "application/json",
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    },
  );
  const reply = response.status === 204 ? {} : await response.json();
  return `${response.status} ${reply.code}`;
}

test("the list of public routes is current", () => {
  expect(routes).toEqual(expect.arrayContaining([...PUBLIC, "POST /sync"]));
});

test.each(routes.filter((route) => !PUBLIC.includes(route)))(
  "%s refuses a missing, invented or revoked token",
  async (route) => {
    for (const token of [undefined, "invented", ben.token]) {
      expect(await send(route, { token })).toBe("401 signedOut");
    }
  },
);

const jsonRoutes = backend.app.openAPIRegistry.definitions.flatMap(
  ({ route }) => {
    const schema = route?.request?.body?.content["application/json"]?.schema;
    return schema ? [[`${route.method} ${route.path}`, schema]] : [];
  },
);

describe.each(jsonRoutes)("%s", (route, schema) => {
  const post = (body, headers) =>
    send(route, { token: ana.token, body, headers });

  test("refuses a malformed or oversized body with a code", async () => {
    for (const body of [undefined, "{", "null", "[]", '"text"']) {
      expect(await post(body), body).toBe("400 invalidRequest");
    }
    expect(await post("a=b", { "Content-Type": "text/plain" })).toBe(
      "415 unsupportedMediaType",
    );
    expect(await post(`"${"x".repeat(5_000_000)}"`)).toBe("413 bodyTooLarge");
  });

  test("survives an awkward value in any field", async () => {
    const usual = {
      name: "Ana",
      email: "ana@example.com",
      code: "123456",
      enabled: false,
      timeZone: "UTC",
    };
    const fields = Object.keys(schema.shape ?? {});
    const body = Object.fromEntries(
      fields.map((field) => [field, usual[field] ?? "x".repeat(43)]),
    );
    for (const field of fields) {
      for (const value of [
        null,
        -1e300,
        {},
        [""],
        "a\u0000b\ud800 long",
        "é".repeat(9_000),
      ]) {
        expect(
          await post(JSON.stringify({ ...body, [field]: value })),
          field,
        ).not.toMatch(/^5/);
      }
    }
  });
});

test("the routes describe themselves as an OpenAPI document", () => {
  const { paths } = backend.app.getOpenAPI31Document({
    openapi: "3.1.0",
    info: {},
  });
  expect(paths["/auth/signout"].post.security).toEqual([{ bearer: [] }]);
  expect(
    paths["/auth/password"].post.requestBody.content["application/json"].schema
      .required,
  ).toEqual(["email", "password"]);
});
