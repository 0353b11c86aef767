import type { UserRepository } from "../feature/account/userRepository";
import type { CompanyRepository } from "../feature/company/companyRepository";
import type { SessionRepository } from "../feature/session/sessionRepository";
import type { JobQueue } from "./jobs";
import type { Listen, Signals } from "./signals";

export type Repositories = {
  companies: CompanyRepository;
  jobs: JobQueue;
  sessions: SessionRepository;
  signals: Signals;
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
