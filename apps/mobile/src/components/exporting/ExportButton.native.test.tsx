import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { createFileExporter } from "../../adapters/fileExporter";
import { renderApp } from "../../testing/renderApp";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a phone prints the minutes and shares the PDF under their name", async () => {
  const printed = new File(Paths.cache, "printed.pdf");
  printed.create();
  printed.write("%PDF");
  printToFileAsync.mockResolvedValue({ uri: printed.uri });

  renderApp({ fileExporter: createFileExporter() });
  for (const name of [
    "Use without account",
    "Start huddle",
    "End meeting",
    "End without sending",
    "Export minutes",
    "Save as PDF",
  ]) {
    await userEvent.press((await screen.findAllByRole("button", { name }))[0]);
  }

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.calls[0][0].html).toMatch(/<h1[^>]*>Huddle/);
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect(decodeURI(uri)).toMatch(/2027-02-08 Minutes - Huddle.*\.pdf$/);
  expect([mimeType, await new File(uri).text()]).toEqual([
    "application/pdf",
    "%PDF",
  ]);
  expect(printed.exists).toBe(false);
});
