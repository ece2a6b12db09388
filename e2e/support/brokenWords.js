/** Returns the words of up to 20 letters that wrap in the middle, on or off the screen. */
export function listBrokenWords(page) {
  return page.locator("#root").evaluate((root) => {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    const brokenWords = [];

    while (walker.nextNode()) {
      const textNode = walker.currentNode;

      for (const { 0: word, index } of textNode.data.matchAll(/\b\w{2,20}\b/g)) {
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);

        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
          brokenWords.push(word);
        }
      }
    }

    return brokenWords;
  });
}
