import { useAssignedResources, useGoals, useRecentDiary } from '../../hooks/use-self-management';

/** Keeps the cached resources, goals and diary fresh on every screen. */
export function SelfManagementSync() {
  useAssignedResources();
  useGoals();
  useRecentDiary();

  return null;
}
