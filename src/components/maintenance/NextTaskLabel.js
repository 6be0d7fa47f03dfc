export function NextTaskLabel() {
  return null;
}
