import {
  ALL_WEEKDAYS,
  getWeekday,
  listDatesEndingOn,
  shiftDate,
  toDayNumber,
  type LocalDate,
} from '../../src/domain/dates';
import { isDateOff } from '../../src/domain/daysOff';
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../src/domain/inputs';
import { AVATARS } from '../../src/domain/presets';
import type { Child, FamilyData } from '../../src/domain/schemas';
import {
  MISSION_SUGGESTIONS,
  REWARD_SUGGESTIONS,
  type Suggestion,
} from '../../src/i18n/suggestions';
import type { Language } from '../../src/services/types';
import { CHILD_COLORS } from '../../src/theme/childColors';
import { FamilyBuilder, toEveningTimestamp } from './FamilyBuilder';
import { createRandom } from './random';

const HISTORY_DAYS = 120;
const SCHOOL_DAYS = [1, 2, 3, 4, 5];
const SUGGESTIONS: Suggestion[] = [
  ...Object.values(MISSION_SUGGESTIONS).flat(),
  ...REWARD_SUGGESTIONS,
];

const LONG_NAMES = ['W'.repeat(MAX_NAME_LENGTH), 'Marie-Charlotte-Anne', 'Jean-Baptiste-Émilio'];
const LONG_TITLES = ['W'.repeat(MAX_TITLE_LENGTH), 'Préparer méticuleusement tout son goûter'];
const EXTRA_NAMES = ['Hugo', 'Jade', 'Adam', 'Rose', 'Liam'];

interface Options {
  today: LocalDate;
  language: Language;
  /** Eight children, the longest names and titles, and four-digit balances. */
  isCrowded?: boolean;
}

/** Three children with four months of history, reviewed until yesterday except for the third. */
export function createSampleFamily({ today, language, isCrowded }: Options): FamilyData {
  const random = createRandom(7);
  const historyDays = isCrowded ? HISTORY_DAYS * 6 : HISTORY_DAYS;
  const getPastDate = (dayCount: number) => shiftDate(today, -dayCount);
  const builder = new FamilyBuilder(getPastDate(historyDays), random.createId);
  let titleCount = 0;

  function getTitle(icon: string): string {
    const title = isCrowded
      ? LONG_TITLES[titleCount++ % LONG_TITLES.length]
      : SUGGESTIONS.find((item) => item.icon === icon)?.[language];
    return title ?? icon;
  }

  function addChild(name: string, index: number, colorIndex = index): Child {
    const fields = { avatar: AVATARS[index], color: CHILD_COLORS[colorIndex]?.value };
    return builder.addChild((isCrowded && LONG_NAMES[index]) || name, fields);
  }

  function addActiveMission(
    child: Child,
    icon: string,
    streak: number,
    weekdays = ALL_WEEKDAYS,
    lastDate = getPastDate(1),
  ) {
    const mission = builder.addMission(child, getTitle(icon), { icon, weekdays });
    const dueDates = listDatesEndingOn(lastDate, historyDays - 1).filter(
      (date) => weekdays.includes(getWeekday(toDayNumber(date))) && !isDateOff(child, date),
    );
    dueDates.forEach((date, index) => {
      const age = dueDates.length - 1 - index;
      builder.addCheck(mission, date, age < streak || (age > streak && random.getFraction() < 0.7));
    });
  }

  function addMasteredMission(child: Child, icon: string, age: number) {
    const mission = builder.addMission(child, getTitle(icon), {
      icon,
      status: 'mastered',
      createdAt: toEveningTimestamp(getPastDate(age + 13)),
      masteredAt: toEveningTimestamp(getPastDate(age)),
    });
    builder.addDoneChecks(mission, getPastDate(age + 13), getPastDate(age));
  }

  const addReward = (icon: string, cost: number) =>
    builder.addReward(getTitle(icon), cost, { icon });
  const first = addChild('Léa', 0);
  const second = addChild('Noah', 1, 4);
  const third = addChild('Inès', 2, 6);
  if (isCrowded) EXTRA_NAMES.forEach((name, index) => addChild(name, index + 3));

  addActiveMission(first, '🪥', 13);
  addActiveMission(first, '🎒', 8, SCHOOL_DAYS);
  addActiveMission(first, '🧸', 2);
  addActiveMission(first, '📖', 5);
  addActiveMission(first, '🪴', 3, [3, 6]);
  ['👕', '🧼', '🍽️', '👟'].forEach((icon, index) =>
    addMasteredMission(first, icon, 8 + index * 23),
  );
  builder.addMission(first, getTitle('🧥'), { icon: '🧥', status: 'archived' });

  builder.addAbsence(second, getPastDate(4), getPastDate(3));
  builder.addAbsence(second, getPastDate(23), getPastDate(17), {
    repeatsEveryTwoWeeks: true,
    repeatEndDate: getPastDate(15),
  });
  builder.addAbsence(third, shiftDate(today, -10), shiftDate(today, -4), {
    repeatsEveryTwoWeeks: true,
  });
  addActiveMission(second, '👕', 6);
  addActiveMission(second, '🥦', 0);
  addActiveMission(third, '✏️', 4, ALL_WEEKDAYS, getPastDate(2));

  const cake = addReward('🎂', 15);
  const film = addReward('🎬', 20);
  const camp = addReward('⛺', 30);
  const zoo = addReward('🦒', isCrowded ? 999 : 60);
  let balance = builder.build().seeds.filter((entry) => entry.childId === first.id).length;
  for (let age = 105; balance >= 30 && age > 0; age -= 5) {
    const reward = age % 2 === 0 ? film : cake;
    builder.addRedemption(first, reward, getPastDate(age));
    balance -= reward.cost;
  }
  first.targetRewardId = camp.id;
  third.targetRewardId = zoo.id;
  return builder.build({ reminderEnabled: true, reminderTime: '19:30' });
}
