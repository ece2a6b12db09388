/** The browser's file input. With `?fileRead=pending`, reading the chosen file never settles. */
export function createStandIn({ fileRead }) {
  return { pickFile: fileRead === "pending" ? pickPendingFile : pickFile };
}

async function pickPendingFile() {
  const file = await pickFile();

  return file && { ...file, readBytes: () => new Promise(() => {}) };
}

function pickFile() {
  const input = document.createElement("input");
  input.type = "file";

  return new Promise((resolve) => {
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        size: file.size,
      });
    });
    input.click();
  });
}
