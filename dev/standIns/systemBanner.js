const BANNER_DURATION_MS = 8000;

/** Shows what the phone's system would: a notification, or the share sheet's text. */
export function showSystemBanner(text, onPress) {
  const banner = document.createElement('button');
  banner.className = 'system-banner';
  banner.textContent = text;
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
