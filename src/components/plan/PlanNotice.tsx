/** SCAFFOLD */
export function PlanNotice() {
  return null;
}
