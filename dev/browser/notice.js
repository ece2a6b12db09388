const noticeElement = document.createElement("p");
noticeElement.role = "alert";
noticeElement.style.cssText = "margin: 30vh auto; max-width: 320px; font: 16px/1.5 system-ui;";

/** Shows message in the page itself, for use while the app is not running. */
export function showNotice(message) {
  noticeElement.textContent = message;
  document.body.prepend(noticeElement);
}

export function hideNotice() {
  noticeElement.remove();
}
