import { update } from "../change/change";
import type { Editor } from "../change/editor";
import { readOwnPersonIds } from "./identity";

export async function renameSelf(editor: Editor, name: string): Promise<void> {
  const ownIds = await readOwnPersonIds(editor, editor.personId);
  await editor.change(ownIds.map((id) => update("person", id, { name })));
}
