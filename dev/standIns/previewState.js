// localStorage is shared with the controls in pages/frame.html, and survives a reload.

export function readPreviewState(name, defaultValue = null) {
  return JSON.parse(localStorage.getItem(`preview:${name}`)) ?? defaultValue;
}

export function writePreviewState(name, value) {
  localStorage.setItem(`preview:${name}`, JSON.stringify(value));
}
