export function CoverPhoto() {
  return null;
}
