export function NextTaskProgress() {
  return null;
}
