import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import {
  handOnAdminEndpoint,
  readTeamEndpoint,
  renameCompanyEndpoint,
} from "@minutewell/protocol/account/companyEndpoints";
import { expect, test } from "vitest";

import { outcomeOf, setUpScene } from "../signIn/testing/signInScene";
import { runOperatorCommand } from "./operatorCommands";

const scene = setUpScene(openPostgresBackend);
const { as } = scene;
const operate = (...args) =>
  runOperatorCommand(scene.backend.ports, scene.backend.companies, args);

test("the admin hands the role to one member, and loses it", async () => {
  const [ana, ben, cleo] = await scene.backend.createTeam([
    "Ana",
    "Ben",
    "Cleo",
  ]);
  const [outsider] = await scene.backend.createTeam(["Gia"]);
  const handOn = (from, to) =>
    outcomeOf(as(from, handOnAdminEndpoint, { body: { userId: to.user.id } }));
  const rename = (who) =>
    outcomeOf(as(who, renameCompanyEndpoint, { body: { name: "Contoso" } }));

  expect([await handOn(ben, ben), await handOn(ana, outsider)]).toEqual([
    "adminOnly",
    "notFound",
  ]);
  await handOn(ana, ben);
  expect([await rename(ana), await rename(ben)]).toEqual(["adminOnly", "ok"]);
  expect((await as(cleo, readTeamEndpoint)).company).toMatchObject({
    name: "Contoso",
    adminId: ben.user.id,
  });

  const crossed = await Promise.all([handOn(ben, ana), handOn(ben, cleo)]);
  expect(crossed.sort()).toEqual(["adminOnly", "ok"]);
});

test("the operator extends an ended trial from today, and a running one from its end", async () => {
  const [{ user, company }] = await scene.backend.createTeam(["Eli"], {
    name: "Lapsed",
    trialEndsAt: Date.parse("2027-01-01T00:00Z"),
  });
  expect(await operate("companies")).toMatch(
    new RegExp(
      `${company.id} +2027-01-01 00:00 UTC +ended +1 +${user.email} +Lapsed`,
    ),
  );
  expect(await operate("extend-trial", user.email, "10")).toContain(
    "2027-02-18 09:00 UTC",
  );
  expect(await operate("extend-trial", company.id, "2")).toContain(
    "2027-02-20 09:00 UTC",
  );
  await expect(operate("extend-trial", "Lapsed", "2")).rejects.toThrow(
    "No company",
  );
  await expect(operate("extend-trial", company.id, "-2")).rejects.toThrow(
    "Usage",
  );
});
