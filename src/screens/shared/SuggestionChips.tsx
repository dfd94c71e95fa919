import { Keyboard } from 'react-native';

import { Chip, ChipScroller } from '../../components/common/Chip';
import { EmojiTile } from '../../components/common/Tile';
import { useI18n } from '../../hooks/useI18n';
import type { Suggestion } from '../../i18n/suggestions';

interface Props<Item> {
  suggestions: Item[];
  onSelect: (suggestion: Item, title: string) => void;
}

export function SuggestionChips<Item extends Suggestion>({ suggestions, onSelect }: Props<Item>) {
  const { t, language } = useI18n();
  return (
    <ChipScroller label={t('common.ideas')}>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.en}
          title={suggestion[language]}
          leading={<EmojiTile emoji={suggestion.icon} size={36} tint="card" isRound />}
          onPress={() => {
            Keyboard.dismiss();
            onSelect(suggestion, suggestion[language]);
          }}
        />
      ))}
    </ChipScroller>
  );
}
