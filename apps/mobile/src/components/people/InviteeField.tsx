import type { PersonChoice } from "@minutewell/domain/people/personCommands";
import { clsx } from "clsx";
import UserPlus from "lucide-react-native/icons/user-plus";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInputKeyPressEvent, View } from "react-native";

import { Badge } from "../common/Badge";
import { ListCard } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { KeepInView } from "../common/KeepInView";
import { ListRow } from "../common/ListRow";
import { TextField } from "../common/TextField";
import { nameOf, PersonRow } from "./PersonRow";
import { useHiddenGuests } from "./useHiddenGuests";
import type { InviteeEntry } from "./useInviteeEntry";

const ARROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

type Props = { entry: InviteeEntry; label?: string; autoFocus?: boolean };

/** Return takes the text as typed, unless the arrow keys chose a suggestion. */
export function InviteeField({ entry, label, autoFocus }: Props): ReactNode {
  const { t } = useTranslation("people");
  const { suggestions, typed } = entry;
  const hidden = useHiddenGuests();
  const [arrowedId, setArrowedId] = useState<string>();
  const only: PersonChoice | undefined =
    typed.length === 1 ? typed[0] : undefined;
  const marked = suggestions.find(({ id }) => id === (arrowedId ?? only?.id));
  const offersTyped = typed.length > 0 && !only?.id;
  const tint = (on: boolean): string => (on ? "bg-accent-tint" : "bg-card");

  function handleKey(event: TextInputKeyPressEvent): void {
    const step = ARROW_STEPS[event.nativeEvent.key];
    if (!step || suggestions.length === 0) return;
    event.preventDefault();
    const stops = [...suggestions, undefined];
    setArrowedId(stops.at((stops.indexOf(marked) + step) % stops.length)?.id);
  }

  return (
    <KeepInView className="gap-2">
      <TextField
        ref={entry.inputRef}
        label={label ?? t("field.label")}
        placeholder={t("field.placeholder")}
        hint={entry.text === "" ? t("field.hint") : undefined}
        value={entry.text}
        error={entry.error}
        takesLists
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        onFocus={entry.prepare}
        onChangeText={(text) => {
          setArrowedId(undefined);
          entry.change(text);
        }}
        onKeyPress={handleKey}
        onSubmit={() =>
          marked && arrowedId ? entry.pick(marked) : entry.addTyped()
        }
      />
      {(suggestions.length > 0 || offersTyped) && (
        <ListCard role="group" aria-label={t("field.suggestions")}>
          {suggestions.map((person) => (
            <View
              key={person.id}
              className={clsx("flex-row items-center", tint(person === marked))}
            >
              <View className="flex-1">
                <PersonRow
                  person={person}
                  trailing={
                    person.userId ? <Badge label={t("member")} /> : null
                  }
                  onPress={() => entry.pick(person)}
                />
              </View>
              {!person.userId && !hidden.has(person) && (
                <IconButton
                  small
                  icon={X}
                  tone="muted"
                  label={t("field.hide", { name: person.name })}
                  onPress={() => hidden.hide(person)}
                />
              )}
            </View>
          ))}
          {offersTyped && (
            <View className={tint(!marked)}>
              <ListRow
                tone="accent"
                leading={
                  <View className="w-7 items-center">
                    <Icon icon={UserPlus} tone="accent" />
                  </View>
                }
                title={t("field.add", {
                  count: typed.length,
                  name: only && nameOf(only),
                })}
                onPress={entry.addTyped}
              />
            </View>
          )}
        </ListCard>
      )}
    </KeepInView>
  );
}
