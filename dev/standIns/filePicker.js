/** The browser's file input. */
export function createStandIn() {
  return { pickFile };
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
