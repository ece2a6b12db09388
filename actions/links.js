export function openSystemSettings({ links }) {
  return links.openSystemSettings();
}

export function callPhoneNumber({ links }, phoneNumber) {
  return links.openUrl(`tel:${phoneNumber.replace(/\D/g, "")}`);
}
