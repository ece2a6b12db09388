import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { sharing } from "../../platform/sharing";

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

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}
