import { connect, type Queries } from "@minutewell/drizzle/connection";
import { preparedStatements } from "@minutewell/drizzle/preparedStatements";
import { sql } from "drizzle-orm";

import { createUserRepository } from "../../feature/account/userRepository";
import { createAttachmentRepository } from "../../feature/attachment/attachmentRepository";
import { createChallengeRepository } from "../../feature/challenge/challengeRepository";
import { createCompanyRepository } from "../../feature/company/companyRepository";
import { createConnectionRepository } from "../../feature/connection/connectionRepository";
import { createInvitationRepository } from "../../feature/invitation/invitationRepository";
import { createProviderSignInRepository } from "../../feature/providerSignIn/providerSignInRepository";
import { createPushRepository } from "../../feature/push/pushRepository";
import { createRateLimitRepository } from "../../feature/rateLimit/rateLimitRepository";
import { createClockRepository } from "../../feature/record/clockRepository";
import { createFeedRepository } from "../../feature/record/feedRepository";
import { createReceiptRepository } from "../../feature/record/receiptRepository";
import { createRecordRepository } from "../../feature/record/recordRepository";
import { createStepRepository } from "../../feature/record/stepRepository";
import { createReminderRepository } from "../../feature/reminder/reminderRepository";
import { createSessionRepository } from "../../feature/session/sessionRepository";
import type { Database, Repositories } from "../../port/database";
import { createJobQueue } from "./jobQueue";

function createRepositories(db: Queries): Repositories {
  const run = preparedStatements(db);
  return {
    attachments: createAttachmentRepository(run),
    challenges: createChallengeRepository(db),
    clocks: createClockRepository(run),
    companies: createCompanyRepository(db),
    connections: createConnectionRepository(db),
    feed: createFeedRepository(run),
    invitations: createInvitationRepository(db),
    jobs: createJobQueue(run),
    providerSignIns: createProviderSignInRepository(db),
    push: createPushRepository(db),
    rateLimits: createRateLimitRepository(db),
    receipts: createReceiptRepository(run),
    records: createRecordRepository(run),
    reminders: createReminderRepository(run),
    sessions: createSessionRepository(db),
    signals: {
      async send(channel, payload) {
        await run("select pg_notify($1, $2)", [channel, payload]);
      },
    },
    steps: createStepRepository(run),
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
