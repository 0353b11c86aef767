import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { Circle } from "react-native-svg";

import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";

test("a value typed in Live is saved when its panel closes, charted and exported", async () => {
  const { fileExporter } = renderApp();
  await press("Use without account");
  await press("+ Meeting");
  fireEvent.changeText(await screen.findByLabelText("Title"), "Leadership");
  await press("Weekly", "radio");
  await press("Save");
  await press("Start meeting");
  await press("KPIs", "tab");
  await press("+ KPI");
  const kpi = { Name: "Margin", "Yellow target": "-5", "Green target": "5" };
  for (const [label, text] of Object.entries(kpi)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await press("Save");

  const input = await screen.findByLabelText("Margin");
  expect(input).toHaveProp(
    "keyboardType",
    Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
  );
  fireEvent.changeText(input, "-4,5");
  await press("Notes", "tab");
  await press("KPIs 1/1", "tab");

  await press(/^Margin/);
  const chart = await screen.findByLabelText(/1 value, -4.5 on 8 Feb, Yellow/);
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 330 } } });
  expect(chart.findAllByType(Circle)).toHaveLength(1);

  // The share sheet stays open, and a second export would delete its file.
  fileExporter.offer.mockReturnValue(new Promise(() => {}));
  await press("Options for Margin");
  await press("Export CSV");
  await waitFor(() =>
    expect(fileExporter.offer).toHaveBeenCalledWith({
      name: "Margin.csv",
      mimeType: "text/csv",
      content: expect.stringContaining('"2027-02-08",-4.5,,"Yellow",-5,5'),
    }),
  );
  await press("Options for Margin");
  await press("Export CSV");
  expect(fileExporter.offer).toHaveBeenCalledTimes(1);
});
