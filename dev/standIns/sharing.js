/** Downloads the file in place of the share sheet. A PDF opens the print dialog. */
export function createStandIn() {
  return { deleteSharedFiles: async () => {}, sharePdf: printHtml, shareText: downloadText };
}

async function downloadText({ fileName, text }) {
  const link = document.createElement("a");
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text]));
  link.click();
  URL.revokeObjectURL(link.href);
}

function printHtml({ html }) {
  return new Promise((resolve) => {
    const frame = document.createElement("iframe");
    frame.style.cssText = "position: fixed; visibility: hidden";
    frame.srcdoc = html;
    frame.onload = () => {
      frame.contentWindow.onafterprint = () => setTimeout(() => frame.remove());
      frame.contentWindow.print();
      resolve();
    };
    document.body.append(frame);
  });
}
