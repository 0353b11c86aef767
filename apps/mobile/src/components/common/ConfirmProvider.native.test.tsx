import { act, renderHook } from "@testing-library/react-native";

import { ConfirmProvider, useConfirm } from "./ConfirmProvider";

jest.mock("./Dialog", () => ({ Dialog: () => null }));
jest.mock("react-i18next", () => ({ useTranslation: () => ({ t: String }) }));

test("a question that another one replaces counts as cancelled", async () => {
  const { result } = renderHook(useConfirm, { wrapper: ConfirmProvider });
  const answered = jest.fn();
  for (const title of ["Sign out?", "Delete local data?"]) {
    await act(async () => {
      void result.current({ title }).then((yes) => answered(title, yes));
    });
  }
  expect(answered.mock.calls).toEqual([["Sign out?", false]]);
});
