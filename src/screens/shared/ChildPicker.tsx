import { Chip } from '../../components/common/Chip';
import { Row } from '../../components/common/Layout';
import { Section } from '../../components/common/Section';
import { Avatar } from '../../components/common/Tile';
import { listChildren } from '../../domain/children';
import { toggleValue } from '../../domain/records';
import { useFamilyData } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';

interface Props {
  childIds: string[];
  onChange: (childIds: string[]) => void;
}

/** Chooses one or more children. With a single child there is no choice, so it draws nothing. */
export function ChildPicker({ childIds, onChange }: Props) {
  const { t } = useI18n();
  const children = listChildren(useFamilyData());
  if (children.length < 2) return null;
  return (
    <Section
      label={t('common.forChildren')}
      error={childIds.length === 0 ? t('inputError.noChild') : undefined}
    >
      <Row gap="sm" isWrapping>
        {children.map((child) => (
          <Chip
            key={child.id}
            role="checkbox"
            title={child.name}
            leading={<Avatar child={child} />}
            isSelected={childIds.includes(child.id)}
            onPress={() => onChange(toggleValue(childIds, child.id))}
          />
        ))}
      </Row>
    </Section>
  );
}
