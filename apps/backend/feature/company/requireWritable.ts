import { hasTrialEnded } from "@minutewell/domain/company/trial";
import { ApiError } from "@minutewell/protocol/apiError";

import type { Company } from "./companyRepository";

/** A company whose trial has ended can only be read. */
export function requireWritable(
  company: Company | undefined,
  now: number,
): asserts company is Company {
  if (!company || hasTrialEnded(company, now)) {
    throw new ApiError("trialExpired");
  }
}
