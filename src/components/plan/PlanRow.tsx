/** SCAFFOLD */
export function PlanRow() {
  return null;
}
