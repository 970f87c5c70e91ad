/** `tasks` are Home's rows: `{ id, icon, title, subtitle, actionLabel, route: { name, params } }`. */
export function useQuestionnaireTasks() {
  return { isLoaded: true, tasks: [] };
}
