type Absent = false | 0 | null | undefined;

export function joinFacts(...facts: (string | Absent)[]): string {
  return facts.filter(Boolean).join(" · ");
}
