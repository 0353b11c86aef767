import { connect, type Queries } from "@minutewell/drizzle/connection";
import { sql } from "drizzle-orm";

import { createUserRepository } from "../../feature/account/userRepository";
import { createChallengeRepository } from "../../feature/challenge/challengeRepository";
import { createCompanyRepository } from "../../feature/company/companyRepository";
import { createInvitationRepository } from "../../feature/invitation/invitationRepository";
import { createProviderSignInRepository } from "../../feature/providerSignIn/providerSignInRepository";
import { createRateLimitRepository } from "../../feature/rateLimit/rateLimitRepository";
import { createSessionRepository } from "../../feature/session/sessionRepository";
import type { Database, Repositories } from "../../port/database";
import { createJobQueue } from "./jobQueue";

function createRepositories(db: Queries): Repositories {
  return {
    challenges: createChallengeRepository(db),
    companies: createCompanyRepository(db),
    invitations: createInvitationRepository(db),
    jobs: createJobQueue(db),
    providerSignIns: createProviderSignInRepository(db),
    rateLimits: createRateLimitRepository(db),
    sessions: createSessionRepository(db),
    signals: {
      async send(channel, payload) {
        await db.execute(sql`select pg_notify(${channel}, ${payload})`);
      },
    },
    users: createUserRepository(db),
  };
}

export function createPostgresDatabase(
  databaseUrl: string,
  poolSize: number,
): Database {
  const db = connect(databaseUrl, poolSize);
  return {
    ...createRepositories(db),
    transaction: (work) => db.transaction((tx) => work(createRepositories(tx))),
    listen: (...listener) => db.$client.listen(...listener),
    async ping() {
      await db.execute(sql`select 1`);
    },
    close: () => db.$client.end({ timeout: 5 }),
  };
}
