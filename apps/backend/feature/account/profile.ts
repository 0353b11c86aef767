import type {
  CompanySummary,
  Profile,
} from "@minutewell/protocol/account/credentials";

import type { Company } from "../company/companyRepository";
import type { User } from "./userRepository";

export function profileOf(user: User): Profile {
  const { passwordHash, createdAt: _createdAt, ...profile } = user;
  return { ...profile, hasPassword: passwordHash !== null };
}

export function summaryOf(company: Company): CompanySummary {
  const { id, name, adminId, trialEndsAt } = company;
  return { id, name, adminId, trialEndsAt };
}
