import type { Profile } from "@minutewell/protocol/account/credentials";
import { ApiError } from "@minutewell/protocol/apiError";

import type { BackendPorts } from "../../port/backendPorts";
import type { Caller } from "../session/caller";
import { findByPassword, hashPassword, replacePassword } from "./passwords";
import { profileOf } from "./profile";
import { requireUser } from "./requireUser";
import type { User } from "./userRepository";

type Preferences = Partial<Pick<User, "timeZone" | "twoFactor">>;

export type AccountUsecase = {
  read(caller: Caller): Promise<Profile>;
  update(caller: Caller, fields: Pick<User, "timeZone">): Promise<Profile>;
  changePassword(caller: Caller, current: string, next: string): Promise<void>;
  setTwoFactor(
    caller: Caller,
    enabled: boolean,
    password?: string,
  ): Promise<Profile>;
};

export function createAccountUsecase(ports: BackendPorts): AccountUsecase {
  const { database } = ports;

  async function confirmPassword(user: User, password = ""): Promise<void> {
    const found = await findByPassword(ports, user.email, password);
    if (!found) throw new ApiError("wrongPassword");
  }

  async function update(caller: Caller, fields: Preferences): Promise<Profile> {
    await database.users.update(caller.userId, fields);
    return profileOf(await requireUser(database, caller));
  }

  return {
    read: async (caller) => profileOf(await requireUser(database, caller)),
    update,

    async changePassword(caller, current, next) {
      const user = await requireUser(database, caller);
      await confirmPassword(user, current);
      const passwordHash = await hashPassword(next);
      await database.transaction((tx) =>
        replacePassword(tx, user, passwordHash, caller.sessionId),
      );
    },

    async setTwoFactor(caller, enabled, password) {
      const user = await requireUser(database, caller);
      if (!enabled && user.passwordHash) await confirmPassword(user, password);
      return update(caller, { twoFactor: enabled });
    },
  };
}
