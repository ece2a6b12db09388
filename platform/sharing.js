import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { getTemporaryDirectory } from "./temporaryDirectory";

// Android uses mimeType and iOS uses UTI.
const FILE_TYPES = {
  ".csv": { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  ".json": { mimeType: "application/json", UTI: "public.json" },
  ".pdf": { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
};

export const sharing = {
  async deleteSharedFiles() {
    // expo-print writes to "Print", where a failed or interrupted print leaves its file.
    for (const directory of [getTemporaryDirectory(), new Directory(Paths.cache, "Print")]) {
      if (directory.exists) {
        directory.delete();
      }
    }
  },

  /** page is { height, width } in whole points. It has no margins, so html sets its own. */
  async sharePdf({ fileName, html, page: { height, width } }) {
    // Without textZoom, Android's web view scales text by the system font size.
    const { uri } = await printToFileAsync({ height, html, textZoom: 100, width });
    const printedFile = new File(uri);
    const bytes = await printedFile.bytes();
    printedFile.delete();

    await shareContent(fileName, bytes);
  },

  shareText: ({ fileName, text }) => shareContent(fileName, text),
};

async function shareContent(fileName, content) {
  const file = new File(getTemporaryDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);

  await shareAsync(file.uri, FILE_TYPES[file.extension]);
}
