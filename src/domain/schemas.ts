import * as z from 'zod';

import { costSchema, nameSchema, titleSchema, weekdaysSchema } from './inputs';

export const SCHEMA_VERSION = 1;

// Day numbers start in 1970, and a bounded range bounds every walk through the calendar.

const SUPPORTED_YEARS = /^(19[7-9]|2[01]\d)\d/;

const idSchema = z.string().min(1).max(100);
const symbolSchema = z.string().max(100);
export const localDateSchema = z.iso.date().regex(SUPPORTED_YEARS);
export const timestampSchema = z.iso.datetime({ offset: true, local: true }).regex(SUPPORTED_YEARS);

const absenceSchema = z
  .object({
    id: idSchema,
    startDate: localDateSchema,
    endDate: localDateSchema,
    repeatsEveryTwoWeeks: z.boolean(),
    repeatEndDate: localDateSchema.nullable(),
  })
  .refine((absence) => absence.startDate <= absence.endDate, {
    path: ['endDate'],
    error: 'endDate is before startDate',
  });

export const childSchema = z.object({
  id: idSchema,
  name: nameSchema,
  avatar: symbolSchema,
  color: symbolSchema,
  createdAt: timestampSchema,
  order: z.int(),
  targetRewardId: idSchema.nullish(),
  absences: z.array(absenceSchema).optional(),
});

function hasAscendingEndDates(schedules: { endDate: string }[]): boolean {
  return schedules.every(({ endDate }, index) => endDate > (schedules[index - 1]?.endDate ?? ''));
}

export const missionSchema = z.object({
  id: idSchema,
  childId: idSchema,
  title: titleSchema,
  icon: symbolSchema,
  weekdays: weekdaysSchema,
  status: z.enum(['active', 'mastered', 'archived']),
  createdAt: timestampSchema,
  masteredAt: timestampSchema.nullable(),
  order: z.int(),
  previousSchedules: z
    .array(z.object({ endDate: localDateSchema, weekdays: weekdaysSchema }))
    .refine(hasAscendingEndDates, 'previousSchedules is not ordered by endDate')
    .optional(),
});

export const checkRecordSchema = z.object({
  id: idSchema,
  missionId: idSchema,
  childId: idSchema,
  date: localDateSchema,
  done: z.boolean(),
  updatedAt: timestampSchema,
});

export const seedEntrySchema = z.object({
  id: idSchema,
  childId: idSchema,
  delta: z.int(),
  reason: z.enum(['mission', 'reward', 'undo']),
  refId: idSchema,
  date: timestampSchema,
});

export const rewardSchema = z.object({
  id: idSchema,
  title: titleSchema,
  cost: costSchema,
  archived: z.boolean(),
  icon: symbolSchema.optional(),
});

export const redemptionSchema = z.object({
  id: idSchema,
  rewardId: idSchema,
  childId: idSchema,
  cost: costSchema,
  date: timestampSchema,
  title: titleSchema.optional(),
});

export const settingsSchema = z.object({
  reminderEnabled: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
  notificationId: z.string().max(200).nullable(),
  locale: symbolSchema,
  schemaVersion: z.int(),
});

export type Absence = z.output<typeof absenceSchema>;
export type Child = z.output<typeof childSchema>;
export type Mission = z.output<typeof missionSchema>;
export type CheckRecord = z.output<typeof checkRecordSchema>;
export type SeedEntry = z.output<typeof seedEntrySchema>;
export type Reward = z.output<typeof rewardSchema>;
export type Redemption = z.output<typeof redemptionSchema>;
export type Settings = z.output<typeof settingsSchema>;

/** Never mutated: caches and history pages compare arrays and records by reference. */
export interface FamilyData {
  readonly children: readonly Child[];
  readonly missions: readonly Mission[];
  readonly checks: readonly CheckRecord[];
  readonly seeds: readonly SeedEntry[];
  readonly rewards: readonly Reward[];
  readonly redemptions: readonly Redemption[];
  readonly settings: Settings;
}

export function createEmptyData(locale: string): FamilyData {
  return {
    children: [],
    missions: [],
    checks: [],
    seeds: [],
    rewards: [],
    redemptions: [],
    settings: {
      reminderEnabled: false,
      reminderTime: '19:00',
      notificationId: null,
      locale,
      schemaVersion: SCHEMA_VERSION,
    },
  };
}
