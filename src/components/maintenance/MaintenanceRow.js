export function MaintenanceRow() {
  return null;
}
