import type { CompanySummary } from "@minutewell/protocol/account/credentials";

import type { Company } from "./companyRepository";

export function summaryOf(company: Company): CompanySummary {
  const { id, name, adminId, trialEndsAt } = company;
  return { id, name, adminId, trialEndsAt };
}
