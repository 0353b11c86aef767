import type { Queries } from "@minutewell/drizzle/connection";
import { companies, users } from "@minutewell/drizzle/schema/accountSchema";
import { invitations } from "@minutewell/drizzle/schema/invitationSchema";
import type { ReceivedInvitation } from "@minutewell/protocol/account/invitationEndpoints";
import { and, eq, getTableColumns, gt, lte, type SQL, sql } from "drizzle-orm";

export type Invitation = typeof invitations.$inferSelect;

export type OpenInvitation = Invitation & ReceivedInvitation;

/** One company's invitations or one address's; with an id, one of them. */
export type InvitationFilter = { id?: string } & (
  | { companyId: string; email?: string }
  | { companyId?: string; email: string }
);

export type InvitationRepository = {
  /** Those that have not expired and whose sender is still a member, by address. */
  listOpen(filter: InvitationFilter, now: number): Promise<OpenInvitation[]>;
  /** An address that the company had invited keeps its invitation's id. */
  save(sent: Invitation[]): Promise<void>;
  delete(filter: InvitationFilter): Promise<void>;
  deleteExpired(now: number): Promise<void>;
};

function matching({ id, companyId, email }: InvitationFilter): SQL | undefined {
  return and(
    id === undefined ? undefined : eq(invitations.id, id),
    companyId === undefined ? undefined : eq(invitations.companyId, companyId),
    email === undefined ? undefined : eq(invitations.email, email),
  );
}

export function createInvitationRepository(db: Queries): InvitationRepository {
  return {
    async listOpen(filter, now) {
      return db
        .select({
          ...getTableColumns(invitations),
          companyName: companies.name,
          inviterName: users.name,
          inviterEmail: users.email,
        })
        .from(invitations)
        .innerJoin(companies, eq(companies.id, invitations.companyId))
        .innerJoin(
          users,
          and(
            eq(users.id, invitations.inviterId),
            eq(users.companyId, companies.id),
          ),
        )
        .where(and(matching(filter), gt(invitations.expiresAt, now)))
        .orderBy(invitations.email, invitations.id);
    },
    async save(sent) {
      await db
        .insert(invitations)
        .values(sent)
        .onConflictDoUpdate({
          target: [invitations.companyId, invitations.email],
          set: {
            inviterId: sql`excluded.inviter_id`,
            expiresAt: sql`excluded.expires_at`,
          },
        });
    },
    async delete(filter) {
      await db.delete(invitations).where(matching(filter));
    },
    async deleteExpired(now) {
      await db.delete(invitations).where(lte(invitations.expiresAt, now));
    },
  };
}
