/** SCAFFOLD */
export function MonitoringRow() {
  return null;
}
