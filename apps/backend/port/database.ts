import type { UserRepository } from "../feature/account/userRepository";
import type { AttachmentRepository } from "../feature/attachment/attachmentRepository";
import type { ChallengeRepository } from "../feature/challenge/challengeRepository";
import type { CompanyRepository } from "../feature/company/companyRepository";
import type { ConnectionRepository } from "../feature/connection/connectionRepository";
import type { InvitationRepository } from "../feature/invitation/invitationRepository";
import type { ProviderSignInRepository } from "../feature/providerSignIn/providerSignInRepository";
import type { PushRepository } from "../feature/push/pushRepository";
import type { RateLimitRepository } from "../feature/rateLimit/rateLimitRepository";
import type { ClockRepository } from "../feature/record/clockRepository";
import type { FeedRepository } from "../feature/record/feedRepository";
import type { ReceiptRepository } from "../feature/record/receiptRepository";
import type { RecordRepository } from "../feature/record/recordRepository";
import type { StepRepository } from "../feature/record/stepRepository";
import type { ReminderRepository } from "../feature/reminder/reminderRepository";
import type { SessionRepository } from "../feature/session/sessionRepository";
import type { JobQueue } from "./jobs";
import type { Listen, Signals } from "./signals";

export type Repositories = {
  attachments: AttachmentRepository;
  challenges: ChallengeRepository;
  clocks: ClockRepository;
  companies: CompanyRepository;
  connections: ConnectionRepository;
  feed: FeedRepository;
  invitations: InvitationRepository;
  jobs: JobQueue;
  providerSignIns: ProviderSignInRepository;
  push: PushRepository;
  rateLimits: RateLimitRepository;
  receipts: ReceiptRepository;
  records: RecordRepository;
  reminders: ReminderRepository;
  sessions: SessionRepository;
  signals: Signals;
  steps: StepRepository;
  users: UserRepository;
};

export type Database = Repositories & {
  /** All or nothing. Inside, use only the repositories that `work` is given. */
  transaction<Result>(
    work: (tx: Repositories) => Promise<Result>,
  ): Promise<Result>;
  listen: Listen;
  /** Fails if the database does not answer. */
  ping(): Promise<void>;
  close(): Promise<void>;
};
