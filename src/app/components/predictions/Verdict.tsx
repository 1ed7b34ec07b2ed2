import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  Sheet,
  Tag,
  Text,
  useSheets,
  useToast
} from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useJournal } from '../../hooks/useJournal';
import { type Outcome, OUTCOMES } from '../../lib/predictions/kinds';
import {
  judgePrediction,
  type Prediction
} from '../../lib/predictions/predictions';

const LOOKS = {
  cameTrue: { icon: 'check', tag: 'success' },
  didntHappen: { icon: 'close', tag: 'danger' }
} as const;

/** Both look alike, so that neither is the answer the app expects. */
function OutcomeButtons({
  onPick
}: {
  onPick: (outcome: Outcome) => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {OUTCOMES.map(outcome => (
        <Button
          key={outcome}
          mode="tinted"
          icon={LOOKS[outcome].icon}
          label={t(`predictions.outcomes.${outcome}`)}

          onPress={() => onPick(outcome)}
        />
      ))}
    </ButtonRow>
  );
}

/** Asks for a revealed prediction's verdict, or shows it and lets it change. */
export default function Verdict({
  prediction: { id, outcome, statement }
}: {
  prediction: Prediction;
}): ReactElement {
  const { t } = useTranslation();
  const { show } = useSheets();
  const attempt = useAttempt();
  const journal = useJournal();
  const toast = useToast();

  const handleJudge = (picked: Outcome): Promise<void> =>
    attempt(async () => {
      await judgePrediction(journal, id, picked);
      toast(
        t('predictions.judged', {
          outcome: t(`predictions.outcomes.${picked}`)
        })
      );
    });
  const handleChange = (): Promise<void> =>
    attempt(async () => {
      const picked = await show<Outcome | null>(close => (
        <Sheet title={t('predictions.change.title')} icon="gavel">
          <Text variant="letter">{statement}</Text>
          <OutcomeButtons onPick={close} />
          <Button
            mode="text"
            label={t('predictions.change.later')}
            onPress={() => close(null)}
          />
        </Sheet>
      ));
      if (picked !== undefined) await judgePrediction(journal, id, picked);
    });

  if (outcome === null) return <OutcomeButtons onPick={handleJudge} />;
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <Tag
        label={t(`predictions.outcomes.${outcome}`)}
        mode={LOOKS[outcome].tag}
      />
      <Button
        mode="text"
        label={t('predictions.change.title')}
        className="-my-2 -mr-4"
        onPress={handleChange}
      />
    </View>
  );
}
