import { canManagePlan, type Folder, type PlanSummary } from '@wayfinch/common';
import { useCurrentUser } from './useCurrentUser';
import { usePlanStore } from './usePlanStore';

export function useFolders(): Folder[] {
  return usePlanStore((state) => state.folders);
}

export function useFolder(folderId: string | null): Folder | undefined {
  return usePlanStore((state) => state.folders.find(({ id }) => id === folderId));
}

/** Tells whether the user may move or delete `plan`. */
export function useCanManagePlan(plan: Pick<PlanSummary, 'ownerId' | 'folderId'>): boolean {
  return canManagePlan(useCurrentUser().id, plan, useFolder(plan.folderId));
}
