export function GoalTemplates() {
  return null;
}
