import type { RunStatement } from "@minutewell/drizzle/preparedStatements";

export type AttachmentRepository = {
  /** Those of the keys that an attachment has, in any company. */
  keysInUse(keys: string[]): Promise<string[]>;
};

export function createAttachmentRepository(
  run: RunStatement,
): AttachmentRepository {
  return {
    async keysInUse(keys) {
      const rows = await run<{ key: string }>(
        `select remote_key as key from attachments
        where remote_key = any($1::text[]) and not deleted`,
        [keys],
      );
      return rows.map(({ key }) => key);
    },
  };
}
