import { renameSelf } from "@minutewell/domain/people/renameSelf";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRecords } from "../../hooks/useRecords";
import { useWorkspace } from "../../session/WorkspaceContext";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { NameDialog } from "./NameDialog";

export function ProfileSection(): ReactNode {
  const { t } = useTranslation("settings");
  const { personId, replica } = useWorkspace();
  const [editing, setEditing] = useState(false);
  const { data: me } = useRecords(
    ["ownPerson"],
    async (reader) => (await reader.get("person", personId)) ?? null,
  );
  if (!me) return null;

  return (
    <Section title={t("profile.heading")}>
      <Card>
        <ListRow
          leading={<Avatar name={me.name} />}
          title={me.name}
          caption={t("profile.name")}
          trailing={<Icon icon={Pencil} tone="muted" size={18} />}
          onPress={() => setEditing(true)}
        />
      </Card>
      {editing && (
        <NameDialog
          title={t("profile.heading")}
          label={t("profile.name")}
          hint={t("profile.hint")}
          name={me.name}
          onSave={({ name }) =>
            replica.edit((editor) => renameSelf(editor, name))
          }
          onClose={() => setEditing(false)}
        />
      )}
    </Section>
  );
}
