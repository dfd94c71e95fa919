import { useState } from 'react';

import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useI18n } from '../../hooks/useI18n';
import { AGE_GROUPS, MISSION_SUGGESTIONS, type AgeGroup } from '../../i18n/suggestions';
import { SuggestionChips } from '../shared/SuggestionChips';

export function MissionSuggestions({
  onSelect,
}: {
  onSelect: (title: string, icon: string) => void;
}) {
  const { t } = useI18n();
  const [ageGroup, setAgeGroup] = useState<AgeGroup>(AGE_GROUPS[0]);
  return (
    <Section label={t('common.ideas')}>
      <SegmentedControl
        label={t('common.ideas')}
        options={AGE_GROUPS.map((range) => ({
          value: range,
          title: t('mission.ageGroup', { range }),
        }))}
        value={ageGroup}
        onChange={setAgeGroup}
      />
      <SuggestionChips
        key={ageGroup}
        suggestions={MISSION_SUGGESTIONS[ageGroup]}
        onSelect={(suggestion, title) => onSelect(title, suggestion.icon)}
      />
    </Section>
  );
}
