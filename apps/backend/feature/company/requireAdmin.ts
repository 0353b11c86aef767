import { ApiError } from "@minutewell/protocol/apiError";

import type { Repositories } from "../../port/database";
import type { Caller } from "../session/caller";
import type { Company } from "./companyRepository";

/** The caller stays admin until the transaction ends. */
export async function requireAdmin(
  tx: Repositories,
  caller: Caller,
): Promise<Company> {
  const company = await tx.companies.lock(caller.companyId);
  if (company?.adminId !== caller.userId) throw new ApiError("adminOnly");
  return company;
}
