import { readOwnPersonIds } from "@minutewell/domain/people/identity";
import {
  type PeopleIndex,
  readPair,
} from "@minutewell/domain/people/invitedIds";
import { useTranslation } from "react-i18next";

import { useRecords } from "../../hooks/useRecords";
import { useWorkspace } from "../../session/WorkspaceContext";
import { shortName } from "./shortName";

/** Tells one "1:1" from the next. Null for a larger meeting, or a title that names the other person. */
export function useWithWhom(
  index: PeopleIndex,
  { id, title }: { id: string; title: string },
): string | null {
  const { t } = useTranslation("meetings");
  const { personId } = useWorkspace();
  const { data: other } = useRecords(
    ["withWhom", index, id],
    async (reader) => {
      const pair = await readPair(reader, index, id);
      if (pair.length === 0) return null;
      const ownIds = await readOwnPersonIds(reader, personId);
      const otherId = pair.find((each) => !ownIds.includes(each));
      return (otherId && (await reader.get("person", otherId))) || null;
    },
  );
  if (!other || title.includes(shortName(other))) return null;
  return t("row.with", { name: other.name });
}
