import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { sharing } from "../../platform/sharing";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE_NAME = "lovage-2027-01-21.json";

test("shares a JSON file from the cache with its type for both platforms", async () => {
  await sharing.shareText({ fileName: FILE_NAME, text: "{}" });

  expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, "exports", FILE_NAME).uri, {
    mimeType: "application/json",
    UTI: "public.json",
  });
});

test("a second export with the same name replaces the first", async () => {
  await sharing.shareText({ fileName: FILE_NAME, text: "[1, 2]" });
  await sharing.shareText({ fileName: FILE_NAME, text: "[]" });

  expect(await getSharedFile().text()).toBe("[]");
});

test("deleteSharedFiles removes the file, and can be repeated", async () => {
  await sharing.shareText({ fileName: FILE_NAME, text: "{}" });
  expect(getSharedFile().exists).toBe(true);

  await sharing.deleteSharedFiles();
  await sharing.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});

describe("sharePdf", () => {
  const PDF = { fileName: "summary.pdf", html: "<p>A</p>", page: { height: 842, width: 595 } };
  let printedFile;

  beforeEach(() => {
    printedFile = new File(Paths.cache, "Print", "output.pdf");
    printedFile.create({ intermediates: true, overwrite: true });
    printedFile.write("%PDF");
    printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  });

  test("prints at the page size, whatever the system font size", async () => {
    await sharing.sharePdf(PDF);

    expect(printToFileAsync).toHaveBeenCalledWith({ ...PDF.page, html: PDF.html, textZoom: 100 });
  });

  test("moves the printed file to fileName", async () => {
    await sharing.sharePdf(PDF);

    expect(getSharedFile().uri).toBe(new File(Paths.cache, "exports", "summary.pdf").uri);
    expect(await getSharedFile().text()).toBe("%PDF");
    expect(printedFile.exists).toBe(false);
  });

  test("deleteSharedFiles removes the file of an interrupted print", async () => {
    await sharing.deleteSharedFiles();

    expect(printedFile.exists).toBe(false);
  });
});

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}
