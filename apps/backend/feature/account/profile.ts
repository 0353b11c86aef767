import type { Profile } from "@minutewell/protocol/account/credentials";

import type { User } from "./userRepository";

export function profileOf(user: User): Profile {
  const { passwordHash, createdAt: _createdAt, ...profile } = user;
  return { ...profile, hasPassword: passwordHash !== null };
}
