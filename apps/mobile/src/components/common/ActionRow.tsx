import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useSingleFlight } from "../../hooks/useSingleFlight";
import { useTheme } from "../../theme/ThemeProvider";
import { ListRow, type ListRowProps } from "./ListRow";

/** A row that shows a spinner, and takes no further tap, while its action runs. */
export function ActionRow({
  action,
  ...row
}: ListRowProps & { action(): Promise<void> }): ReactNode {
  const { colors } = useTheme();
  const { run, pending } = useSingleFlight(action);
  const spinner = <ActivityIndicator aria-hidden color={colors.muted} />;
  return (
    <ListRow
      {...row}
      aria-busy={pending}
      trailing={pending && spinner}
      onPress={run}
    />
  );
}
