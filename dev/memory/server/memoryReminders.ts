import type { User } from "@minutewell/backend/feature/account/userRepository";
import type { Company } from "@minutewell/backend/feature/company/companyRepository";
import type {
  HeldMessage,
  PushDevice,
  PushRepository,
} from "@minutewell/backend/feature/push/pushRepository";
import { companySource } from "@minutewell/backend/feature/record/recordSources";
import type {
  DueItem,
  ReminderRepository,
} from "@minutewell/backend/feature/reminder/reminderRepository";
import type { Session } from "@minutewell/backend/feature/session/sessionRepository";
import { readDueItems } from "@minutewell/domain/actionItem/readDueItems";
import { createRecordReader } from "@minutewell/domain/record/recordReader";

import { createMemoryRecords } from "./memoryRecords";
import type { MemoryStore } from "./memoryTables";

export function createMemoryPush(store: MemoryStore): PushRepository {
  const sessions = store.table<Session>("sessions");
  const devices = store.table<PushDevice>("pushDevices");
  const messages = store.table<HeldMessage>("pushMessages");
  return {
    async saveDevice(device) {
      const known = devices.get(device.sessionId);
      const { chosenAt } = known?.enabled === device.enabled ? known : device;
      devices.set(device.sessionId, { ...device, chosenAt });
    },
    devicesOf: async (userIds, now) =>
      devices.where().flatMap((device) => {
        const { userId, expiresAt = 0 } = sessions.get(device.sessionId) ?? {};
        const wanted = userId && userIds.includes(userId) && expiresAt > now;
        return wanted ? { ...device, userId } : [];
      }),
    hold: async (held) =>
      held.flatMap((message) => {
        const { userId, reminder } = message;
        const { key } = reminder;
        if (messages.get(userId + key)) return [];
        messages.set(userId + key, { ...message, key, takenBy: [] });
        return userId;
      }),
    heldFor: async (userIds, now) =>
      messages.where(
        ({ userId, expiresAt }) => userIds.includes(userId) && expiresAt > now,
      ),
    async markTaken({ userId, key }, token) {
      const { takenBy = [] } = messages.get(userId + key) ?? {};
      messages.update(userId + key, { takenBy: [...takenBy, token] });
    },
    delete: async ({ userId, key }) => messages.delete(userId + key),
    deleteExpired: async (now) =>
      messages.deleteWhere(({ expiresAt }) => expiresAt <= now),
  };
}

export function createMemoryReminders(store: MemoryStore): ReminderRepository {
  const users = store.table<User>("users");
  const companies = store.table<Company>("companies");
  const lastReminders = store.table<number>("remindedOwners");
  const records = createMemoryRecords(store);
  return {
    timeZones: async () => [
      ...new Set(users.where().map(({ timeZone }) => timeZone)),
    ],
    listWaiting: async (days, now) =>
      days.map(({ timeZone, startsAt, remindsAt }) => {
        const waiting = users.where(
          (user) =>
            user.timeZone === timeZone &&
            user.createdAt <= remindsAt &&
            (companies.get(user.companyId)?.trialEndsAt ?? 0) > now &&
            (lastReminders.get(user.id) ?? 0) < startsAt,
        );
        return { timeZone, userIds: waiting.map(({ id }) => id) };
      }),
    async claim(userIds, { startsAt }, now) {
      const claimed = userIds.filter(
        (id) => (lastReminders.get(id) ?? 0) < startsAt,
      );
      for (const id of claimed) lastReminders.set(id, now);
      return claimed;
    },
    async listDueItems(userIds, date) {
      const due: DueItem[] = [];
      for (const user of users.where(({ id }) => userIds.includes(id))) {
        const { id: userId, companyId, personId } = user;
        const reader = createRecordReader(
          companySource({ records }, companyId),
        );
        for (const { id, dueDate } of await readDueItems(
          reader,
          personId,
          date,
        )) {
          due.push({ userId, companyId, id, dueDate });
        }
      }
      return due;
    },
  };
}
