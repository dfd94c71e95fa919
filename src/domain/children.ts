import type { ChangeContext, ChangeResult } from './change';
import type { ChildInput } from './inputs';
import { applyOrder, findById, getNextOrder, sortByOrder, updateById } from './records';
import { createFailure, createSuccess } from './result';
import type { Child, FamilyData } from './schemas';

export function listChildren(data: FamilyData): Child[] {
  return sortByOrder(data.children);
}

/** Falls back to the first child when `selectedChildId` is unset, deleted or replaced by an import. */
export function getSelectedChild(
  data: FamilyData,
  selectedChildId: string | null,
): Child | undefined {
  return findById(data.children, selectedChildId) ?? listChildren(data)[0];
}

export function hasAllChildren(data: FamilyData, childIds: string[]): boolean {
  return childIds.every((childId) => findById(data.children, childId));
}

export function addChild(
  data: FamilyData,
  input: ChildInput,
  context: ChangeContext,
): ChangeResult {
  const child: Child = {
    id: context.createId(),
    ...input,
    createdAt: context.timestamp,
    order: getNextOrder(data.children),
  };
  return createSuccess({ ...data, children: [...data.children, child] });
}

export function updateChild(
  data: FamilyData,
  childId: string,
  fields: Partial<Child>,
): ChangeResult {
  if (!findById(data.children, childId)) return createFailure('notFound');
  return createSuccess({ ...data, children: updateById(data.children, childId, fields) });
}

export function deleteChild(data: FamilyData, childId: string): ChangeResult {
  const belongsToOtherChild = (record: { childId: string }) => record.childId !== childId;
  return createSuccess({
    ...data,
    children: data.children.filter((child) => child.id !== childId),
    missions: data.missions.filter(belongsToOtherChild),
    checks: data.checks.filter(belongsToOtherChild),
    seeds: data.seeds.filter(belongsToOtherChild),
    redemptions: data.redemptions.filter(belongsToOtherChild),
  });
}

export function reorderChildren(data: FamilyData, orderedIds: string[]): ChangeResult {
  return createSuccess({ ...data, children: applyOrder(data.children, orderedIds) });
}
