import type {
  User,
  UserRepository,
} from "@minutewell/backend/feature/account/userRepository";
import type {
  Company,
  CompanyRepository,
} from "@minutewell/backend/feature/company/companyRepository";
import type {
  Session,
  SessionRepository,
} from "@minutewell/backend/feature/session/sessionRepository";

import type { MemoryStore } from "./memoryTables";

export function createMemoryCompanies(store: MemoryStore): CompanyRepository {
  const companies = store.table<Company>("companies");
  return {
    find: async (id) => companies.get(id),
    lock: async (id) => companies.get(id),
    list: async (limit) => companies.where().slice(0, limit),
    insert: async (company) => companies.set(company.id, company),
    update: async (id, fields) => companies.update(id, fields),
    async delete(id) {
      const users = store.table<User>("users");
      for (const user of users.where((row) => row.companyId === id)) {
        users.delete(user.id);
      }
      companies.delete(id);
    },
  };
}

export function createMemoryUsers(store: MemoryStore): UserRepository {
  const users = store.table<User>("users");
  return {
    find: async (id) => users.get(id),
    lock: async (id) => users.get(id),
    findByEmail: async (email) =>
      users.where((user) => user.email === email)[0],
    listOfCompany: async (id) => users.where((user) => user.companyId === id),
    insert: async (user) => users.set(user.id, user),
    update: async (id, fields) => users.update(id, fields),
    delete: async (id) => users.delete(id),
  };
}

export function createMemorySessions(store: MemoryStore): SessionRepository {
  const sessions = store.table<Session>("sessions");
  const users = store.table<User>("users");
  return {
    async findByToken(tokenHash) {
      const [session] = sessions.where((row) => row.tokenHash === tokenHash);
      const user = users.get(session?.userId ?? "");
      const member = user
        ? {
            userId: user.id,
            companyId: user.companyId,
            personId: user.personId,
          }
        : null;
      return session && { ...session, member };
    },
    insert: async (session) => sessions.set(session.id, session),
    async extend(id, expiresAt) {
      if (sessions.get(id)?.expiresAt) sessions.update(id, { expiresAt });
    },
    async revokeOfUser(userId, exceptId) {
      for (const { id } of sessions.where((row) => row.userId === userId)) {
        if (id !== exceptId) sessions.update(id, { expiresAt: 0 });
      }
    },
    delete: async (id) => sessions.delete(id),
  };
}
