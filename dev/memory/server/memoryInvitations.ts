import type { User } from "@minutewell/backend/feature/account/userRepository";
import type { Company } from "@minutewell/backend/feature/company/companyRepository";
import type {
  Invitation,
  InvitationFilter,
  InvitationRepository,
} from "@minutewell/backend/feature/invitation/invitationRepository";

import type { MemoryStore } from "./memoryTables";

function matching(filter: InvitationFilter): (row: Invitation) => boolean {
  return (row) =>
    Object.entries(filter).every(
      ([field, value]) => row[field as keyof InvitationFilter] === value,
    );
}

export function createMemoryInvitations(
  store: MemoryStore,
): InvitationRepository {
  const rows = store.table<Invitation>("invitations");
  return {
    listOpen: async (filter, now) =>
      rows
        .where(matching(filter))
        .sort((a, b) => a.email.localeCompare(b.email))
        .flatMap((row) => {
          const company = store.table<Company>("companies").get(row.companyId);
          const inviter = store.table<User>("users").get(row.inviterId);
          if (
            !company ||
            inviter?.companyId !== company.id ||
            row.expiresAt <= now
          )
            return [];
          const { name: inviterName, email: inviterEmail } = inviter;
          return {
            ...row,
            companyName: company.name,
            inviterName,
            inviterEmail,
          };
        }),
    async save(sent) {
      for (const invitation of sent) {
        const key = `${invitation.companyId}/${invitation.email}`;
        rows.set(key, {
          ...invitation,
          id: rows.get(key)?.id ?? invitation.id,
        });
      }
    },
    delete: async (filter) => rows.deleteWhere(matching(filter)),
    deleteExpired: async (now) =>
      rows.deleteWhere((row) => row.expiresAt <= now),
  };
}
