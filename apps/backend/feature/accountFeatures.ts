import { z } from "zod";

import type { Config } from "../config";
import type { Api } from "../http/api";
import type { BackendPorts } from "../port/backendPorts";
import { handleJob, type JobHandler } from "../port/jobs";
import { addAccountRoutes } from "./account/accountRoute";
import { createAccountUsecase } from "./account/accountUsecase";
import { createChallengeUsecase } from "./challenge/challengeUsecase";
import { addCompanyRoutes } from "./company/companyRoute";
import {
  type CompanyUsecase,
  createCompanyUsecase,
} from "./company/companyUsecase";
import { createEnrolment, type Enrolment } from "./company/enrolment";
import type { Roster } from "./company/roster";
import { handleInvitationMail } from "./invitation/invitationMail";
import { addInvitationRoutes } from "./invitation/invitationRoute";
import { createInviteUsecase } from "./invitation/inviteUsecase";
import { createJoinUsecase } from "./invitation/joinUsecase";
import { addProviderSignInRoutes } from "./providerSignIn/providerSignInRoute";
import { createProviderSignInUsecase } from "./providerSignIn/providerSignInUsecase";
import type { SessionUsecase } from "./session/sessionUsecase";
import { addSignInRoutes } from "./signIn/signInRoute";
import { createSignInUsecase } from "./signIn/signInUsecase";

export type AccountFeatures = {
  companies: CompanyUsecase;
  enrolment: Enrolment;
  jobs: JobHandler[];
};

function handleExpiry({ clock, database }: BackendPorts): JobHandler {
  const { challenges, invitations, providerSignIns, rateLimits } = database;
  const job = {
    name: "deleteExpired",
    payload: z.unknown(),
    cron: "7 * * * *",
  };
  return handleJob(job, async () => {
    for (const rows of [challenges, invitations, providerSignIns, rateLimits]) {
      await rows.deleteExpired(clock.now());
    }
  });
}

/** Wires all that gets a person and their team in. */
export function addAccountFeatures(
  api: Api,
  ports: BackendPorts,
  config: Config,
  sessions: SessionUsecase,
  roster: Roster,
): AccountFeatures {
  const enrolment = createEnrolment(ports, roster);
  const companies = createCompanyUsecase(ports, roster);
  const challenges = createChallengeUsecase(ports);
  const signIn = { ...ports, challenges, enrolment, sessions };

  addSignInRoutes(api, createSignInUsecase(signIn));
  addProviderSignInRoutes(api, createProviderSignInUsecase(signIn, config));
  addAccountRoutes(api, createAccountUsecase(ports));
  addCompanyRoutes(api, companies);
  addInvitationRoutes(
    api,
    createInviteUsecase(ports),
    createJoinUsecase(ports, sessions, enrolment),
  );

  const jobs = [
    handleInvitationMail(ports, config.APP_URL),
    handleExpiry(ports),
  ];
  return { companies, enrolment, jobs };
}
