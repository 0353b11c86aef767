import type { Command } from "@minutewell/domain/change/editor";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useWorkspace } from "../session/WorkspaceContext";
import { showNotice } from "../toast/toast";
import { useShowFailure } from "./useShowFailure";

type Undoable<Result> = {
  /** What was done, shown beside "Undo". */
  message: string;
  undo(result: Result): Command<unknown>;
};

/** Gives null if nothing was stored; the user has then been told why. */
type RunCommand = <Result>(
  command: Command<Result>,
  undoable?: Undoable<Result>,
) => Promise<{ result: Result } | null>;

export function useCommand(): RunCommand {
  const { replica } = useWorkspace();
  const { t } = useTranslation();
  const showFailure = useShowFailure();

  return useCallback<RunCommand>(
    async (command, undoable) => {
      try {
        const result = await replica.edit(command);
        if (undoable) {
          showNotice(undoable.message, {
            label: t("undo"),
            onPress: () =>
              replica.edit(undoable.undo(result)).catch(showFailure),
          });
        }
        return { result };
      } catch (error) {
        showFailure(error);
        return null;
      }
    },
    [replica, showFailure, t],
  );
}
