import { EventEmitter } from "node:events";

import type { Database, Repositories } from "@minutewell/backend/port/database";

import {
  createMemoryCompanies,
  createMemorySessions,
  createMemoryUsers,
} from "./memoryAccounts";
import { createMemoryConnections } from "./memoryConnections";
import { createMemoryFeed } from "./memoryFeed";
import { createMemoryInvitations } from "./memoryInvitations";
import { createMemoryJobs } from "./memoryJobs";
import { createMemoryAttachments } from "./memoryMedia";
import {
  createMemoryClocks,
  createMemoryReceipts,
  createMemoryRecords,
} from "./memoryRecords";
import { createMemoryPush, createMemoryReminders } from "./memoryReminders";
import {
  createMemoryChallenges,
  createMemoryProviderSignIns,
  createMemoryRateLimits,
} from "./memorySignIns";
import { createMemorySteps } from "./memorySteps";
import type { MemoryStore, MemoryTables } from "./memoryTables";

export function createMemoryDatabase(tables: MemoryTables): Database {
  const channels = new EventEmitter();

  function createRepositories(store: MemoryStore): Repositories {
    return {
      attachments: createMemoryAttachments(store),
      challenges: createMemoryChallenges(store),
      clocks: createMemoryClocks(store),
      companies: createMemoryCompanies(store),
      connections: createMemoryConnections(store),
      feed: createMemoryFeed(store),
      invitations: createMemoryInvitations(store),
      jobs: createMemoryJobs(store),
      providerSignIns: createMemoryProviderSignIns(store),
      push: createMemoryPush(store),
      rateLimits: createMemoryRateLimits(store),
      receipts: createMemoryReceipts(store),
      records: createMemoryRecords(store),
      reminders: createMemoryReminders(store),
      sessions: createMemorySessions(store),
      signals: {
        send: async (channel, payload) =>
          store.afterCommit(() => channels.emit(channel, payload)),
      },
      steps: createMemorySteps(store),
      users: createMemoryUsers(store),
    };
  }

  return {
    ...createRepositories(tables),
    transaction: (work) =>
      tables.transaction((store) => work(createRepositories(store))),
    async listen(channel, onSignal, onListening) {
      channels.on(channel, onSignal);
      onListening?.();
      return { unlisten: async () => void channels.off(channel, onSignal) };
    },
    async ping() {},
    close: async () => void channels.removeAllListeners(),
  };
}
