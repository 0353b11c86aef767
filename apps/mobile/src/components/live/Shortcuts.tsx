import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { useIsFocused } from "@react-navigation/native";
import Keyboard from "lucide-react-native/icons/keyboard";
import {
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import { usePorts } from "../../contexts/PortsContext";
import { useIsWide } from "../../hooks/useIsWide";
import { usePreference } from "../../hooks/usePreference";
import { IconButton } from "../common/IconButton";
import type { ComposerHandle } from "../composer/Composer";
import { useTimerActions } from "../timer/useTimerActions";
import { ShortcutsDialog } from "./ShortcutsDialog";
import { shortcuts } from "./shortcutList";

type Props = {
  position: TimerPosition;
  composer: RefObject<ComposerHandle | null>;
  onEnd(): void;
};

/** Runs the meeting from a keyboard, and offers the list of keys. */
export function Shortcuts({ position, composer, onEnd }: Props): ReactNode {
  const { t } = useTranslation("live");
  const { shortcutKeys } = usePorts();
  const wide = useIsWide();
  const focused = useIsFocused();
  const [enabled = true, setEnabled] = usePreference("shortcuts", true);
  const [helping, setHelping] = useState(false);
  const actions = {
    ...useTimerActions(position),
    note: () => composer.current?.write("note"),
    decision: () => composer.current?.write("decision"),
    item: () => composer.current?.write("item"),
    add: () => composer.current?.add(),
    end: onEnd,
    help: () => setHelping(true),
  };

  const onKey = useEffectEvent((pressed: string) => {
    const action = shortcuts.find(({ key }) => key === pressed)?.action;
    if (!action || (!enabled && action !== "help")) return false;
    actions[action]();
    return true;
  });

  useEffect(() => {
    if (focused) return shortcutKeys?.listen((key) => onKey(key));
  }, [focused, shortcutKeys]);

  return (
    <>
      {shortcutKeys && wide && (
        <IconButton
          icon={Keyboard}
          tone="muted"
          label={t("shortcuts.title")}
          onPress={actions.help}
        />
      )}
      {helping && (
        <ShortcutsDialog
          enabled={enabled}
          onEnable={setEnabled}
          onClose={() => setHelping(false)}
        />
      )}
    </>
  );
}
