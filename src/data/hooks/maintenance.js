export function useDueTaskCount() {
  return 0;
}
