import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

// Android uses mimeType and iOS uses UTI.
const FILE_TYPES = {
  ".csv": { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  ".json": { mimeType: "application/json", UTI: "public.json" },
  ".pdf": { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
};

export const sharing = {
  async deleteSharedFiles() {
    const directory = getSharedDirectory();

    if (directory.exists) {
      directory.delete();
    }
  },

  /** page is { height, margin, width } in points. Android takes the margin from @page instead. */
  async sharePdf({ fileName, html, page: { height, margin, width } }) {
    const margins = { bottom: margin, left: margin, right: margin, top: margin };
    const printedFile = new File((await printToFileAsync({ height, html, margins, width })).uri);
    const bytes = await printedFile.bytes();
    printedFile.delete();

    await shareContent(fileName, bytes);
  },

  shareText: ({ fileName, text }) => shareContent(fileName, text),
};

async function shareContent(fileName, content) {
  const file = new File(getSharedDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);

  await shareAsync(file.uri, FILE_TYPES[file.extension]);
}

function getSharedDirectory() {
  return new Directory(Paths.cache, "exports");
}
