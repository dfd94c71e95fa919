import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { EmojiPicker } from '../../components/common/OptionGrid';
import { MISSION_ICONS } from '../../domain/presets';
import { useI18n } from '../../hooks/useI18n';

const COLLAPSED_ICON_COUNT = 18;

/** The selected icon takes the last cell when it is not among the first ones. */
function listCollapsedIcons(selectedIcon: string): string[] {
  const icons = MISSION_ICONS.slice(0, COLLAPSED_ICON_COUNT);
  return icons.includes(selectedIcon) ? icons : [...icons.slice(0, -1), selectedIcon];
}

export function MissionIconPicker({
  icon,
  onChange,
}: {
  icon: string;
  onChange: (icon: string) => void;
}) {
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column>
      <EmojiPicker
        label={t('common.picture')}
        emojis={isExpanded ? MISSION_ICONS : listCollapsedIcons(icon)}
        value={icon}
        onChange={onChange}
      />
      {!isExpanded && (
        <Button
          title={t('common.morePictures')}
          icon="chevron-down"
          variant="ghost"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
