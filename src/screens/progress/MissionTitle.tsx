import { AppText } from '../../components/common/AppText';
import { Emoji } from '../../components/common/Emoji';
import { Row } from '../../components/common/Layout';
import type { Mission } from '../../domain/schemas';

export function MissionTitle({ mission }: { mission: Mission }) {
  return (
    <Row gap="xs">
      <Emoji emoji={mission.icon} size={18} />
      <AppText variant="cardTitle">{mission.title}</AppText>
    </Row>
  );
}
