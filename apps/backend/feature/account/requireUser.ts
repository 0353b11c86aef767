import { ApiError } from "@minutewell/protocol/apiError";

import type { Repositories } from "../../port/database";
import type { Caller } from "../session/caller";
import type { User } from "./userRepository";

export async function requireUser(
  tx: Repositories,
  caller: Caller,
): Promise<User> {
  const user = await tx.users.find(caller.userId);
  if (user?.companyId !== caller.companyId) throw new ApiError("signedOut");
  return user;
}
