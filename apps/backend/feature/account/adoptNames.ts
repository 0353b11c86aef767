import type { Reaction } from "../record/reaction";

/** Users rename themselves like any other edit, offline too; their account follows. */
export const adoptNames: Reaction = async ({ tx, records }) => {
  for (const { before, after } of records.editsOf("person")) {
    if (!before || !after?.userId || before.name === after.name) continue;
    // A guest who is linked to the user is still named by whoever added them.
    if (after.creatorId) continue;
    await tx.users.update(after.userId, { name: after.name });
  }
};
