import { readFileSync } from 'node:fs';

import { FamilyBuilder } from '../../dev/samples/FamilyBuilder';
import { shiftDate } from '../../src/domain/dates';

/** A Monday. */
export const TODAY = '2027-01-11';
export const YESTERDAY = '2027-01-10';
export const EVENING = `${TODAY}T19:00:00`;
export const SCHOOL_DAYS = [1, 2, 3, 4, 5];

/** Léa and her daily mission "Pack bag", done on the `streak` days before today. */
export function createFamily({
  streak = 0,
  startDate = shiftDate(TODAY, -streak),
  ...missionFields
} = {}) {
  const builder = new FamilyBuilder(startDate);
  const child = builder.addChild('Léa');
  const mission = builder.addMission(child, 'Pack bag', missionFields);
  builder.addDoneChecks(mission, shiftDate(TODAY, -streak), YESTERDAY);
  return { builder, child, mission };
}

export function createData(options) {
  return createFamily(options).builder.build();
}

/** Adds Noah and his daily mission "Tidy up toys" to `createFamily`. */
export function createSiblings(options) {
  const family = createFamily(options);
  const sibling = family.builder.addChild('Noah');
  const siblingMission = family.builder.addMission(sibling, 'Tidy up toys');
  return { ...family, sibling, siblingMission };
}

export function readFixture(fileName) {
  return readFileSync(`test/fixtures/${fileName}`, 'utf8');
}
