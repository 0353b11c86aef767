import { renameSelf } from "@minutewell/domain/people/renameSelf";
import Pencil from "lucide-react-native/icons/pencil";
import UserPen from "lucide-react-native/icons/user-pen";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useWorkspace } from "../../session/WorkspaceContext";
import { Avatar } from "../common/Avatar";
import { Banner } from "../common/Banner";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { NameDialog } from "../common/NameDialog";
import { usePerson } from "./usePerson";

/** Someone without an account is `unnamed` until they replace the name they started with. */
export function useOwnName(): { name: string; unnamed: boolean } {
  const { t } = useTranslation("welcome");
  const name = usePerson(useWorkspace().personId)?.name ?? "";
  return { name, unnamed: name === t("defaultName") };
}

export function OwnNameDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation("settings");
  const { replica } = useWorkspace();
  const own = useOwnName();
  return (
    <NameDialog
      title={t(own.unnamed ? "profile.add" : "profile.change")}
      label={t("profile.name")}
      hint={t("profile.hint")}
      name={own.unnamed ? "" : own.name}
      onSave={({ name }) => replica.edit((editor) => renameSelf(editor, name))}
      onClose={onClose}
    />
  );
}

export function OwnNameRow(): ReactNode {
  const { t } = useTranslation("settings");
  const { name } = useOwnName();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        caption={t("profile.name")}
        trailing={<Icon icon={Pencil} tone="muted" size={18} />}
        onPress={() => setEditing(true)}
      />
      {editing && <OwnNameDialog onClose={() => setEditing(false)} />}
    </>
  );
}

export function UnnamedBanner(): ReactNode {
  const { t } = useTranslation("settings");
  const { name, unnamed } = useOwnName();
  const [editing, setEditing] = useState(false);
  return (
    <>
      {unnamed && (
        <Banner
          icon={UserPen}
          tone="accent"
          className="mt-2"
          message={t("profile.unnamed", { name })}
          action={{ label: t("profile.add"), onPress: () => setEditing(true) }}
        />
      )}
      {editing && <OwnNameDialog onClose={() => setEditing(false)} />}
    </>
  );
}
