import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, Suspense, use, useMemo } from "react";

const FOREVER = new Promise<never>(() => {});

/**
 * Rests a list while its screen is covered. A browser gives a covered screen's rows no
 * height, so the list would lose its place, and load and draw every row there is.
 */
export function RestWhileCovered({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const focused = useIsFocused();
  // A row's dialog outlasts the browser's Back, and must still be able to close.
  const rests = useMemo(
    () => !focused && !document.querySelector("[aria-modal]"),
    [focused],
  );
  return (
    <Suspense>
      {rests && <Rest />}
      {children}
    </Suspense>
  );
}

function Rest(): ReactNode {
  return use(FOREVER);
}
