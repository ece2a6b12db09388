/** Downloads the file in place of the share sheet. */
export function createStandIn() {
  return { deleteSharedFiles: async () => {}, shareText: downloadText };
}

async function downloadText({ fileName, text }) {
  const link = document.createElement("a");
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text]));
  link.click();
  URL.revokeObjectURL(link.href);
}
