export function DueNotifications() {
  return null;
}
