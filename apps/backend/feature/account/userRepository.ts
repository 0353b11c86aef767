import type { Queries } from "@minutewell/drizzle/connection";
import { users } from "@minutewell/drizzle/schema/accountSchema";
import { eq } from "drizzle-orm";

export type User = typeof users.$inferSelect;

export type UserRepository = {
  find(id: string): Promise<User | undefined>;
  /** Like `find`, and makes changes to the user wait for this transaction. */
  lock(id: string): Promise<User | undefined>;
  findByEmail(email: string): Promise<User | undefined>;
  /** Oldest first. */
  listOfCompany(companyId: string): Promise<User[]>;
  insert(user: User): Promise<void>;
  update(id: string, fields: Partial<User>): Promise<void>;
  delete(id: string): Promise<void>;
};

export function createUserRepository(db: Queries): UserRepository {
  const select = (id: string) =>
    db.select().from(users).where(eq(users.id, id));

  return {
    find: async (id) => (await select(id))[0],
    lock: async (id) => (await select(id).for("share"))[0],
    async findByEmail(email) {
      const [user] = await db
        .select()
        .from(users)
        .where(eq(users.email, email));
      return user;
    },
    async listOfCompany(companyId) {
      return db
        .select()
        .from(users)
        .where(eq(users.companyId, companyId))
        .orderBy(users.id);
    },
    async insert(user) {
      await db.insert(users).values(user);
    },
    async update(id, fields) {
      await db.update(users).set(fields).where(eq(users.id, id));
    },
    async delete(id) {
      await db.delete(users).where(eq(users.id, id));
    },
  };
}
