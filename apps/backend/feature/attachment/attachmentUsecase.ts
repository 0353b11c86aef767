import { Readable } from "node:stream";

import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import { readOwnPersonIds } from "@minutewell/domain/people/identity";
import { RuleError } from "@minutewell/domain/ruleError";
import { ApiError } from "@minutewell/protocol/apiError";

import type { BackendPorts } from "../../port/backendPorts";
import { requireWritable } from "../company/requireWritable";
import type { CompanyRecords } from "../record/companyRecords";
import type { Caller } from "../session/caller";
import { type Chunks, exactly } from "./exactly";

export type AttachmentUsecase = {
  /** Returns the `remoteKey`. The first upload stands, so a retry does no harm. */
  upload(caller: Caller, id: string, body: Chunks): Promise<string>;
  download(
    caller: Caller,
    id: string,
  ): Promise<{ attachment: Attachment; body: Readable }>;
};

export function createAttachmentUsecase(
  { clock, database, ids, media }: BackendPorts,
  records: CompanyRecords,
): AttachmentUsecase {
  async function requireVisible(
    caller: Caller,
    id: string,
  ): Promise<Attachment> {
    const attachment = await records.readerFor(caller).get("attachment", id);
    if (!attachment || attachment.deleted) throw new ApiError("notFound");
    return attachment;
  }

  async function checkMayUpload(
    { companyId, personId }: Caller,
    { kind, creatorId }: Attachment,
  ): Promise<void> {
    const ownIds = await readOwnPersonIds(records.reader(companyId), personId);
    if (kind === "audio" || !ownIds.includes(creatorId)) {
      throw new RuleError("notAllowed");
    }
    const company = await database.companies.find(companyId);
    requireWritable(company, clock.now());
  }

  function claim(companyId: string, id: string, key: string): Promise<string> {
    return database.transaction((tx) =>
      records.edit(tx, companyId, async (state) => {
        const attachment = await state.records.get("attachment", id);
        if (!attachment || attachment.deleted) throw new ApiError("notFound");
        if (attachment.remoteKey) return attachment.remoteKey;
        await state.records.put("attachment", {
          ...attachment,
          remoteKey: key,
        });
        return key;
      }),
    );
  }

  return {
    async upload(caller, id, body) {
      const attachment = await requireVisible(caller, id);
      await checkMayUpload(caller, attachment);
      if (attachment.remoteKey) return attachment.remoteKey;

      const { sizeBytes } = attachment;
      const key = ids.next();
      await media.put(key, Readable.from(exactly(sizeBytes, body)), sizeBytes);
      const claimed = await claim(caller.companyId, id, key).catch(
        async (error) => {
          // After any other failure the key may have been committed; the sweep will know.
          if (error instanceof ApiError) await media.delete(key);
          throw error;
        },
      );
      if (claimed !== key) await media.delete(key);
      return claimed;
    },

    async download(caller, id) {
      const attachment = await requireVisible(caller, id);
      const { remoteKey } = attachment;
      const body = remoteKey && (await media.get(remoteKey));
      if (!body) throw new ApiError("notFound");
      return { attachment, body };
    },
  };
}
