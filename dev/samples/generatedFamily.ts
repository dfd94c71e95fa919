import { listDatesEndingOn, shiftDate, type LocalDate } from '../../src/domain/dates';
import { AVATARS } from '../../src/domain/presets';
import type { FamilyData } from '../../src/domain/schemas';
import { MISSION_SUGGESTIONS, REWARD_SUGGESTIONS } from '../../src/i18n/suggestions';
import { CHILD_COLORS } from '../../src/theme/childColors';
import { FamilyBuilder, toEveningTimestamp } from './FamilyBuilder';
import { createRandom } from './random';

const NAMES = ['Léa', 'Noah', 'Inès', 'Hugo', 'Jade', 'Adam', 'Rose', 'Liam'];
const SUGGESTIONS = Object.values(MISSION_SUGGESTIONS).flat();
const REDEMPTION_INTERVAL_DAYS = 7;
const MASTERY_INTERVAL_DAYS = 90;

export interface FamilySize {
  childCount: number;
  missionsPerChild: number;
  dayCount: number;
}

interface Options extends FamilySize {
  seed: number;
  today: LocalDate;
  doneRate?: number;
}

/** Daily missions reviewed until yesterday, a reward each week and a gallery badge each quarter. */
export function generateFamily({
  seed,
  today,
  childCount,
  missionsPerChild,
  dayCount,
  doneRate = 0.9,
}: Options): FamilyData {
  const random = createRandom(seed);
  const builder = new FamilyBuilder(shiftDate(today, -dayCount), random.createId);
  const rewards = REWARD_SUGGESTIONS.map(({ en, cost, icon }) =>
    builder.addReward(en, cost, { icon }),
  );
  const profiles = NAMES.slice(0, childCount).map((name, index) => {
    const child = builder.addChild(name, {
      avatar: AVATARS[index],
      color: CHILD_COLORS[index]?.value,
    });
    const missions = SUGGESTIONS.slice(0, missionsPerChild).map(({ en, icon }) =>
      builder.addMission(child, en, { icon }),
    );
    return { child, missions, balance: 0 };
  });

  listDatesEndingOn(shiftDate(today, -1), dayCount).forEach((date, index) => {
    for (const profile of profiles) {
      for (const mission of profile.missions) {
        const isDone = random.getFraction() < doneRate;
        builder.addCheck(mission, date, isDone);
        if (isDone) profile.balance += 1;
      }
      const reward = rewards[Math.floor(random.getFraction() * rewards.length)];
      if (index % REDEMPTION_INTERVAL_DAYS === 0 && reward && reward.cost <= profile.balance) {
        builder.addRedemption(profile.child, reward, date);
        profile.balance -= reward.cost;
      }
      const badge = SUGGESTIONS[Math.floor(random.getFraction() * SUGGESTIONS.length)];
      if (index % MASTERY_INTERVAL_DAYS === 0 && badge) {
        const timestamp = toEveningTimestamp(date);
        builder.addMission(profile.child, badge.en, {
          icon: badge.icon,
          status: 'mastered',
          createdAt: timestamp,
          masteredAt: timestamp,
        });
      }
    }
  });
  return builder.build();
}
