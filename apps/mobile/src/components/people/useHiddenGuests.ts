import type { Person } from "@minutewell/domain/people/personSchema";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useKeptStore } from "../../hooks/useKeptStore";
import { showNotice } from "../../toast/toast";

const NONE: { ids: string[] } = { ids: [] };

/** The guests whom this device no longer suggests. Their meetings and items keep them. */
export function useHiddenGuests(): {
  has(person: Person): boolean;
  hide(person: Person): void;
  restore(people: readonly { id?: string }[]): void;
} {
  const { t } = useTranslation(["people", "common"]);
  const store = useKeptStore("hiddenGuests", NONE);
  const hidden = useStore(store);

  function restore(people: readonly { id?: string }[]): void {
    const { ids } = store.getState();
    const kept = ids.filter((id) => people.every((each) => each.id !== id));
    if (kept.length < ids.length) store.setState({ ids: kept });
  }

  return {
    has: ({ id, userId }) => !userId && hidden.ids.includes(id),
    hide(person) {
      store.setState(({ ids }) => ({ ids: [...ids, person.id] }));
      showNotice(t("field.hidden", { name: person.name }), {
        label: t("common:undo"),
        onPress: () => restore([person]),
      });
    },
    restore,
  };
}
