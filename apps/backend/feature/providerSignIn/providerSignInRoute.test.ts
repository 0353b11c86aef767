import { hash } from "node:crypto";

import { TEST_PASSWORD } from "@minutewell/dev/server/createTeam";
import { devEnvironment } from "@minutewell/dev/server/devEnvironment";
import { startLocalProviders } from "@minutewell/dev/server/providers/localProvider";
import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { setTwoFactorEndpoint } from "@minutewell/protocol/account/accountEndpoints";
import { inviteEndpoint } from "@minutewell/protocol/account/invitationEndpoints";
import {
  beginProviderSignInEndpoint,
  providerSignInEndpoints,
} from "@minutewell/protocol/account/providerEndpoints";
import { decodeJwt, UnsecuredJWT } from "jose";
import { afterAll, describe, expect, test } from "vitest";

import { readConfig } from "../../config";
import { createOpenIdProviders } from "../../infra/openId/openIdProviders";
import { providerProfiles } from "../../infra/openId/providerProfiles";
import { outcomeOf, setUpScene } from "../signIn/testing/signInScene";

const VERIFIER = "v".repeat(43);
const TENANT = "9188040d-6c67-4c5b-b112-36a304b66dad";
const TENANT_ISSUER = `https://login.microsoftonline.com/${TENANT}/v2.0`;

const providers = await startLocalProviders();
afterAll(() => Object.values(providers).map(({ close }) => close()));
const identityProviders = createOpenIdProviders(
  readConfig(devEnvironment),
  (name) => providers[name].urls,
);
const scene = setUpScene(() => openPostgresBackend({ identityProviders }));
const { post, as, confirm } = scene;

/** Does what the app and its browser do, up to the code that reaches the app. */
async function authorize(provider, email) {
  const prompt = await post(beginProviderSignInEndpoint, {
    provider,
    returnTo: "phone",
  });
  const query = new URLSearchParams({
    ...{ email, name: "Ana Ruiz", state: prompt.state, nonce: prompt.nonce },
    response_type: "code",
    redirect_uri: prompt.redirectUri,
    code_challenge: hash("sha256", VERIFIER, "base64url"),
    code_challenge_method: "S256",
  });
  const page = new URL(`/authorize?${query}`, prompt.authorizationEndpoint);
  const answer = await fetch(page, { redirect: "manual" });
  const callback = await scene.backend.fetch(answer.headers.get("Location"));
  const [returnUrl, search] = callback.headers.get("Location").split("?");
  expect(returnUrl).toBe("minutewell://signed-in");
  return {
    ...Object.fromEntries(new URLSearchParams(search)),
    codeVerifier: VERIFIER,
  };
}

async function signInWith(provider, email, claims = {}) {
  const { service } = providers[provider];
  const alter = ({ payload }) => Object.assign(payload, claims);
  service.on("beforeTokenSigning", alter);
  return post(
    providerSignInEndpoints[provider],
    await authorize(provider, email),
  ).finally(() => service.off("beforeTokenSigning", alter));
}

describe.each(["google", "microsoft"])("%s", (provider) => {
  const exchange = (grant) =>
    outcomeOf(post(providerSignInEndpoints[provider], grant));
  const alterAnswer = (alter) =>
    providers[provider].service.once("beforeResponse", alter);
  const attempt = (claims) =>
    outcomeOf(signInWith(provider, "ana@example.com", claims));

  test.each([
    ["nothing wrong", {}, "ok"],
    ["another audience", { aud: "another-app" }],
    ["another issuer", { iss: "https://issuer.example.com" }],
    ["another tenant's issuer", { iss: TENANT_ISSUER }],
    ["a past expiry", { exp: Math.floor(Date.now() / 1000) - 60 }],
    ["no expiry", { exp: undefined }],
    ["another nonce", { nonce: "replayed" }],
  ])("a token with %s", async (_, claims, outcome = "providerRefused") => {
    expect(await attempt(claims)).toBe(outcome);
  });

  test.each([
    [
      "another token's signature",
      (body) =>
        body.id_token.replace(/[^.]+$/, body.access_token.split(".")[2]),
    ],
    [
      "no signature",
      (body) => new UnsecuredJWT(decodeJwt(body.id_token)).encode(),
    ],
  ])("a token with %s is refused", async (_, forge) => {
    alterAnswer(({ body }) => Object.assign(body, { id_token: forge(body) }));
    expect(await attempt()).toBe("providerRefused");
  });

  test("a provider's outage is not the user's fault", async () => {
    alterAnswer((answer) => Object.assign(answer, { statusCode: 503 }));
    expect(await attempt()).toBe("providerUnavailable");
  });

  test("a code needs its PKCE verifier, and an attempt serves once", async () => {
    const grant = await authorize(provider, "ana@example.com");
    expect(await exchange({ ...grant, codeVerifier: "x".repeat(43) })).toBe(
      "providerRefused",
    );
    expect(await exchange(grant)).toBe("attemptExpired");
  });

  test("two-factor applies, and the subject finds the user whatever the address", async () => {
    const [cleo] = await scene.backend.createTeam([
      { name: "Cleo", twoFactor: true },
    ]);
    await confirm(await signInWith(provider, cleo.user.email));
    const renamed = () =>
      signInWith(provider, cleo.user.email, { email: "else@example.com" });
    expect(await renamed()).toMatchObject({
      status: "codeRequired",
      email: cleo.user.email,
    });

    await as(cleo, setTwoFactorEndpoint, {
      body: { enabled: false, password: TEST_PASSWORD },
    });
    expect((await renamed()).user.id).toBe(cleo.user.id);
  });
});

describe.each([
  ["google", { email_verified: false }],
  ["google", { hd: undefined }],
  ["microsoft", { email_verified: true }],
])("an address from %s with %o", (provider, claims) => {
  test("opens its owner's account only with the mailed code", async () => {
    const [{ user }] = await scene.backend.createTeam(["Ana"]);
    await signInWith(provider, user.email, claims);
    const asked = await signInWith(provider, user.email, claims);
    expect(asked.status).toBe("codeRequired");
    expect((await confirm(asked)).user.id).toBe(user.id);
  });

  test("gets an account and its invitation only with the mailed code", async () => {
    const [ana] = await scene.backend.createTeam(["Ana"]);
    const email = `new.${ana.user.email}`;
    await as(ana, inviteEndpoint, { body: { emails: [email] } });
    const asked = await signInWith(provider, email, claims);
    expect(
      await scene.backend.ports.database.users.findByEmail(email),
    ).toBeUndefined();
    expect((await confirm(asked)).invitations).toHaveLength(1);
  });
});

test("Google's own mailboxes need no code, under either spelling of its issuer", async () => {
  const claims = { hd: undefined, iss: "accounts.google.com" };
  expect(await signInWith("google", "ana@gmail.com", claims)).toMatchObject({
    created: true,
    user: { name: "Ana Ruiz", authProvider: "google", hasPassword: false },
  });
});

test("a Microsoft key signs only for its own tenant", () => {
  const claims = { iss: TENANT_ISSUER, tid: TENANT, oid: TENANT };
  const read = (issuer) =>
    providerProfiles.microsoft.identityOf(claims, { issuer });
  expect(read(TENANT_ISSUER).subject).toBe(`${TENANT}/${TENANT}`);
  expect(() => read(TENANT_ISSUER.replace("9188", "1111"))).toThrow("issuer");
});

test("a provider that the server has not configured says so", async ({
  onTestFinished,
}) => {
  const { google } = identityProviders;
  identityProviders.google = undefined;
  onTestFinished(() => void Object.assign(identityProviders, { google }));
  expect(await outcomeOf(authorize("google", "ana@example.com"))).toBe(
    "providerNotConfigured",
  );
});
