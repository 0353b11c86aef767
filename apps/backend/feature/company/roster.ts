import { copyIntoCompany } from "@minutewell/domain/company/copyIntoCompany";
import { mirrorTeam } from "@minutewell/domain/company/mirrorTeam";
import {
  eraseWholeCompany,
  type WholeCompany,
} from "@minutewell/domain/company/wholeCompany";
import type { NoteBlock } from "@minutewell/domain/note/noteBlockSchema";
import { ApiError } from "@minutewell/protocol/apiError";

import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import type { User } from "../account/userRepository";
import type { CompanyRecords } from "../record/companyRecords";
import { createRecordCache } from "../record/recordCache";
import { openCompanyState } from "../record/recordSources";
import type { Company } from "./companyRepository";
import { forgetMember } from "./forgetMember";
import { createNoteCipher, resealNote } from "./noteCipher";

/** Keeps the synced records in step with who is in which company. */
export type Roster = {
  /** Call after any write to a company or its users, in the same transaction. */
  publish(tx: Repositories, companyId: string): Promise<void>;
  /** Takes a company's only member, and their records, into another. */
  move(tx: Repositories, user: User, toCompanyId: string): Promise<void>;
};

async function requireCompany(tx: Repositories, id: string): Promise<Company> {
  const company = await tx.companies.find(id);
  if (!company) throw new ApiError("conflict");
  return company;
}

export function createRoster(
  { clock, ids, vault }: BackendPorts,
  records: CompanyRecords,
): Roster {
  const publish: Roster["publish"] = (tx, companyId) =>
    records.edit(tx, companyId, async (state) => {
      const { name, adminId, trialEndsAt } = await requireCompany(
        tx,
        companyId,
      );
      const members = await tx.users.listOfCompany(companyId);
      await mirrorTeam(
        state,
        { name, adminId, trialEndsAt, members },
        clock.now(),
      );
    });

  // Not through `records.edit`, whose listeners would delete files that the copies still name.
  async function takeRecords(
    tx: Repositories,
    companyId: string,
  ): Promise<WholeCompany> {
    const tick = await tx.clocks.advance(companyId, clock.now());
    if (!tick) throw new ApiError("conflict");
    const state = openCompanyState(tx, companyId, createRecordCache());
    const whole = await eraseWholeCompany(state);
    await tx.steps.save({ companyId, tick, edits: state.records.edits() });
    return whole;
  }

  return {
    publish,
    async move(tx, { id: userId, personId, companyId }, toCompanyId) {
      const whole = await takeRecords(tx, companyId);
      const from = createNoteCipher(vault, await requireCompany(tx, companyId));
      const to = createNoteCipher(vault, await requireCompany(tx, toCompanyId));
      const notes = whole.get("noteBlock") as NoteBlock[];
      whole.set(
        "noteBlock",
        notes.map((note) => resealNote(note, from, to)),
      );

      await forgetMember(tx, { companyId, userId });
      await tx.invitations.delete({ companyId });
      await tx.users.update(userId, { companyId: toCompanyId });
      await tx.companies.delete(companyId);
      await publish(tx, toCompanyId);
      await records.edit(tx, toCompanyId, (state) =>
        copyIntoCompany(state, { userId, personId }, whole, ids.next),
      );
    },
  };
}
