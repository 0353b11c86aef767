import type {
  Challenge,
  ChallengeRepository,
} from "@minutewell/backend/feature/challenge/challengeRepository";
import type {
  ProviderAttempt,
  ProviderSignInRepository,
} from "@minutewell/backend/feature/providerSignIn/providerSignInRepository";
import type {
  RateLimitRepository,
  Usage,
} from "@minutewell/backend/feature/rateLimit/rateLimitRepository";

import type { MemoryStore } from "./memoryTables";

export function createMemoryChallenges(
  store: MemoryStore,
): ChallengeRepository {
  const rows = store.table<Challenge>("challenges");
  return {
    find: async (tokenHash) => rows.get(tokenHash),
    insert: async (challenge) => rows.set(challenge.tokenHash, challenge),
    replaceCode: async (tokenHash, code) => rows.update(tokenHash, code),
    async takeTry(tokenHash) {
      const challenge = rows.get(tokenHash);
      if (!challenge?.triesLeft) return undefined;
      rows.update(tokenHash, { triesLeft: challenge.triesLeft - 1 });
      return rows.get(tokenHash);
    },
    async consume(tokenHash) {
      const existed = rows.get(tokenHash) !== undefined;
      rows.delete(tokenHash);
      return existed;
    },
    deleteOfEmail: async (email) =>
      rows.deleteWhere((row) => row.email === email),
    deleteExpired: async (now) =>
      rows.deleteWhere((row) => row.expiresAt <= now),
  };
}

export function createMemoryProviderSignIns(
  store: MemoryStore,
): ProviderSignInRepository {
  const attempts = store.table<ProviderAttempt>("providerAttempts");
  const userIds = store.table<string>("providerIdentities");
  return {
    insertAttempt: async (attempt) => attempts.set(attempt.stateHash, attempt),
    findAttempt: async (stateHash) => attempts.get(stateHash),
    async takeAttempt(stateHash) {
      const attempt = attempts.get(stateHash);
      attempts.delete(stateHash);
      return attempt;
    },
    deleteExpired: async (now) =>
      attempts.deleteWhere((row) => row.expiresAt <= now),
    findUserId: async (provider, subject) =>
      userIds.get(`${provider}/${subject}`),
    link: async ({ provider, subject, userId }) =>
      userIds.set(`${provider}/${subject}`, userId),
  };
}

export function createMemoryRateLimits(
  store: MemoryStore,
): RateLimitRepository {
  const rows = store.table<Usage>("rateLimits");
  return {
    async add(usage, now) {
      const running = rows.get(usage.key);
      const total =
        running && running.expiresAt > now
          ? { ...running, used: running.used + usage.used }
          : usage;
      rows.set(usage.key, total);
      return total;
    },
    delete: async (key) => rows.delete(key),
    deleteExpired: async (now) =>
      rows.deleteWhere((row) => row.expiresAt <= now),
  };
}
