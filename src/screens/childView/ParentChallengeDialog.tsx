import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Column } from '../../components/common/Layout';
import { TextField } from '../../components/common/TextField';
import { EmojiTile } from '../../components/common/Tile';
import { createChallenge, isCorrectAnswer } from '../../domain/parentChallenge';
import { useI18n } from '../../hooks/useI18n';

export function ParentChallengeDialog({ onClose }: { onClose: (isSolved: boolean) => void }) {
  const { t } = useI18n();
  const [challenge, setChallenge] = useState(() => createChallenge(Math.random));
  const [answer, setAnswer] = useState('');
  const [hasFailed, setHasFailed] = useState(false);

  function submitAnswer() {
    if (isCorrectAnswer(challenge, answer)) {
      onClose(true);
      return;
    }
    // A new question after each failure makes guessing useless without ever locking a parent out.
    setChallenge(createChallenge(Math.random));
    setAnswer('');
    setHasFailed(true);
  }

  return (
    <Dialog
      illustration={<EmojiTile emoji="🔒" size={56} isRound />}
      title={t('childView.challengeTitle')}
      message={t('childView.challengeQuestion', { ...challenge })}
      onDismiss={() => onClose(false)}
    >
      <Column gap="lg">
        <TextField
          label={t('childView.challengeAnswer')}
          error={hasFailed ? t('childView.challengeWrong') : undefined}
          inputMode="numeric"
          autoFocus
          value={answer}
          onChangeText={setAnswer}
          onSubmitEditing={submitAnswer}
        />
        <Button title={t('childView.challengeSubmit')} size="small" onPress={submitAnswer} />
      </Column>
      <Button
        title={t('common.cancel')}
        variant="ghost"
        size="small"
        onPress={() => onClose(false)}
      />
    </Dialog>
  );
}
