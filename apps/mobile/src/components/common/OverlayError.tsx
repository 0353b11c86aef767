import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useEffect, useState } from "react";

import { divertErrors } from "../../toast/toast";
import { Banner } from "./Banner";
import { useAnnouncement } from "./useAnnouncement";

/** Shows errors inside an overlay, which would cover their toast. */
export function OverlayError(): ReactNode {
  const [message, setMessage] = useState<string>();
  useEffect(() => divertErrors(setMessage), []);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Banner
      tone="red"
      icon={CircleAlert}
      message={message}
      className="mt-3 w-[92%] max-w-[440px] self-center"
    />
  );
}
