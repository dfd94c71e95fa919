import * as z from 'zod';

export const MAX_NAME_LENGTH = 20;
export const MAX_TITLE_LENGTH = 40;
export const MAX_REWARD_COST = 999;

/** The `message` of an input issue. The editors translate it. */
type InputErrorCode = 'required' | 'tooLong' | 'noWeekday' | 'noChild' | 'invalidCost';

function reportAs(error: InputErrorCode) {
  return { error };
}

/** Counts code points, so that an emoji is not counted as two UTF-16 units. */
export function getTextLength(text: string): number {
  return Array.from(text.trim()).length;
}

function createTextSchema(maxLength: number) {
  // A code point is one or two UTF-16 units, so only lengths between those bounds need counting.
  const isWithinLimit = (text: string) =>
    text.length <= maxLength || (text.length <= maxLength * 2 && getTextLength(text) <= maxLength);
  return z.string().trim().min(1, reportAs('required')).refine(isWithinLimit, reportAs('tooLong'));
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const titleSchema = createTextSchema(MAX_TITLE_LENGTH);
export const weekdaysSchema = z.array(z.int().min(0).max(6)).min(1, reportAs('noWeekday'));
export const costSchema = z
  .int(reportAs('invalidCost'))
  .min(1, reportAs('invalidCost'))
  .max(MAX_REWARD_COST, reportAs('invalidCost'));
const childIdsSchema = z.array(z.string()).min(1, reportAs('noChild'));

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
    .regex(/^\d{1,9}$/, reportAs('invalidCost'))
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
