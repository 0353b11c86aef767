import type { ReactNode } from "react";

import { Card } from "../common/Card";
import { OwnNameRow } from "./OwnName";

export function ProfileSection(): ReactNode {
  return (
    <Card className="mt-2">
      <OwnNameRow />
    </Card>
  );
}
