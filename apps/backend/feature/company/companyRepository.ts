import type { Queries } from "@minutewell/drizzle/connection";
import { companies } from "@minutewell/drizzle/schema/accountSchema";
import { companyClocks } from "@minutewell/drizzle/schema/syncSchema";
import { eq } from "drizzle-orm";

export type Company = typeof companies.$inferSelect;

export type CompanyRepository = {
  find(id: string): Promise<Company | undefined>;
  /** Like `find`, and makes the company's other writers wait for this transaction. */
  lock(id: string): Promise<Company | undefined>;
  /** Oldest first. */
  list(limit?: number): Promise<Company[]>;
  insert(company: Company): Promise<void>;
  update(id: string, fields: Partial<Company>): Promise<void>;
  delete(id: string): Promise<void>;
};

export function createCompanyRepository(db: Queries): CompanyRepository {
  const select = (id: string) =>
    db.select().from(companies).where(eq(companies.id, id));

  return {
    find: async (id) => (await select(id))[0],
    async lock(id) {
      const [company] = await select(id).for("no key update");
      // A push takes the clock before any user's row, and the other order would deadlock with it.
      await db
        .select()
        .from(companyClocks)
        .where(eq(companyClocks.companyId, id))
        .for("no key update");
      return company;
    },
    async list(limit) {
      const all = db.select().from(companies).orderBy(companies.id);
      return limit ? all.limit(limit) : all;
    },
    async insert(company) {
      await db.insert(companies).values(company);
    },
    async update(id, fields) {
      await db.update(companies).set(fields).where(eq(companies.id, id));
    },
    async delete(id) {
      await db.delete(companies).where(eq(companies.id, id));
    },
  };
}
