import * as z from 'zod';

export const MAX_NAME_LENGTH = 20;
export const MAX_TITLE_LENGTH = 40;
export const MAX_REWARD_COST = 999;

/** Counts code points, so that an emoji is not counted as two UTF-16 units. */
export function getTextLength(text: string): number {
  return Array.from(text.trim()).length;
}

function createTextSchema(maxLength: number) {
  // A code point is one or two UTF-16 units, so only lengths between those bounds need counting.
  const isWithinLimit = (text: string) =>
    text.length <= maxLength || (text.length <= maxLength * 2 && getTextLength(text) <= maxLength);
  return z.string().trim().min(1).refine(isWithinLimit, `text exceeds ${maxLength} code points`);
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const titleSchema = createTextSchema(MAX_TITLE_LENGTH);
export const weekdaysSchema = z.array(z.int().min(0).max(6)).min(1);
export const costSchema = z.int().min(1).max(MAX_REWARD_COST);
const childIdsSchema = z.array(z.string()).min(1);

export const childInputSchema = z.object({
  name: nameSchema,
  avatar: z.string(),
  color: z.string(),
});

export const missionInputSchema = z.object({
  title: titleSchema,
  icon: z.string(),
  weekdays: weekdaysSchema,
  childIds: childIdsSchema,
});

export const rewardInputSchema = z.object({
  title: titleSchema,
  icon: z.string(),
  cost: z
    .string()
    .trim()
    .regex(/^\d{1,9}$/)
    .transform(Number)
    .pipe(costSchema),
});

export const absenceInputSchema = z.object({
  startDate: z.string(),
  endDate: z.string(),
  repeatsEveryTwoWeeks: z.boolean(),
  childIds: childIdsSchema,
});

export type ChildInput = z.output<typeof childInputSchema>;
export type MissionInput = z.output<typeof missionInputSchema>;
export type RewardInput = z.output<typeof rewardInputSchema>;
export type AbsenceInput = z.output<typeof absenceInputSchema>;
