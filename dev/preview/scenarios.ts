import { clear } from 'idb-keyval';

import { toLocalDate } from '../../src/domain/dates';
import type { FamilyData } from '../../src/domain/schemas';
import { FamilyRepository } from '../../src/persistence/FamilyRepository';
import type { Services } from '../../src/services/types';
import { generateFamily } from '../samples/generatedFamily';
import { createSampleFamily } from '../samples/sampleFamily';

function createScenarioData(services: Services, parameters: URLSearchParams): FamilyData | null {
  const today = toLocalDate(services.clock.getCurrentTime());
  const { language } = services.localeProvider.getLocaleSettings();
  const scenario = parameters.get('scenario');
  switch (scenario) {
    case 'empty':
      return null;
    case 'family':
    case 'crowded':
      return createSampleFamily({ today, language, isCrowded: scenario === 'crowded' });
    case 'years':
      return generateFamily({
        today,
        seed: Number(parameters.get('seed') ?? 1),
        childCount: 3,
        missionsPerChild: 6,
        dayCount: Number(parameters.get('years') ?? 10) * 365,
      });
    default:
      throw new Error(`scenario "${scenario}" is not one of empty, family, crowded, years`);
  }
}

/** Replaces the preview's data, then drops the parameter, so that a reload keeps later changes. */
export async function loadScenario(services: Services): Promise<void> {
  const url = new URL(location.href);
  if (!url.searchParams.has('scenario')) return;

  const data = createScenarioData(services, url.searchParams);
  await clear();
  if (data) await new FamilyRepository(services).save(data);
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
}
