export function createStandIn() {
  return {
    openSystemSettings: async () => window.alert("On a phone, this opens the system settings."),
    openUrl: async (url) => window.alert(`On a phone, this opens ${url}.`),
  };
}
