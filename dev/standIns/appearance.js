/** A browser has no system views to theme; the app's own palette follows the setting. */
export function createStandIn() {
  return {
    setMode: () => {},
    setWindowBackground: async (color) => {
      document.body.style.backgroundColor = color;
    },
  };
}
