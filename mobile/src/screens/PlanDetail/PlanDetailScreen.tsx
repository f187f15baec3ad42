export function PlanDetailScreen() {
  return null;
}
