import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "../../testing/renderApp";

const press = async (name, role = "button") =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

test("a photo from the camera is compressed, shown and shared", async () => {
  const { files, fileExporter } = renderApp({
    pickers: {
      takePhoto: async () => [{ name: null, uri: "raw" }],
      compress: async () => ({ uri: "jpeg", sizeBytes: 2 }),
      discard() {},
    },
  });
  await files.write("jpeg", Uint8Array.of(255, 216));
  await press("Use without account");
  await press("Start huddle");
  await press("Attach");
  await press("Take photo");
  await press("Files 1", "tab");
  await press(/^Photo 10:00\.jpg/);
  await press("Zoom in");
  await press("Share");

  await waitFor(() =>
    expect(fileExporter.offer).toHaveBeenCalledWith({
      name: "Photo 10 00.jpg",
      mimeType: "image/jpeg",
      content: Uint8Array.of(255, 216),
    }),
  );
});
