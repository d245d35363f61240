/** SCAFFOLD */
export function PlanBadge() {
  return null;
}
