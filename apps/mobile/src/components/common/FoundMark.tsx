import { type ReactNode, useContext, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFoundId } from "./found";
import { FocusedPartContext } from "./KeepInView";

// How long the parts above it may take to load and push it down.
const SETTLING = 1_500;

/** Outlines the row that it is in, if a search led there. */
export function FoundMark({ id }: { id: string }): ReactNode {
  return useFoundId() === id && <Outline />;
}

function Outline(): ReactNode {
  const { t } = useTranslation("search");
  const keptInView = useContext(FocusedPartContext);
  const ref = useRef<View>(null);

  useLayoutEffect(() => {
    if (!keptInView) return;
    const outline = ref.current;
    keptInView.current = outline;
    const release = (): void => {
      clearTimeout(timeout);
      if (keptInView.current === outline) keptInView.current = null;
    };
    const timeout = setTimeout(release, SETTLING);
    return release;
  }, [keptInView]);

  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={t("found")}
      className="absolute inset-0.5 rounded-[13px] border-2 border-accent"
      style={{ pointerEvents: "none" }}
    />
  );
}
