import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Sheet, Text } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import type { Checkup } from '../../lib/checkup/checkup';
import { damageText } from '../backup/damageText';

const KINDS = ['capsules', 'projects', 'predictions', 'files'] as const;
const PAGE = 30;

export default function CheckupSheet({
  checkup: { checked, damage, draftDamage },
  onDone
}: {
  checkup: Checkup;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(PAGE);
  const done = <Button label={t('common.done')} onPress={onDone} />;
  const count = damage.length + draftDamage.length;
  if (count > 0) {
    const lines = [
      ...draftDamage.map(part =>
        t('backup.damage.line', {
          record: t('checkup.draft'),
          part: t(`backup.damage.parts.${part}`)
        })
      ),
      ...damage.slice(0, shown).map(item => damageText(t, format, item))
    ];
    return (
      <Sheet
        compact
        title={t('checkup.damaged', { count })}
        icon="shield-alert-outline"
        hue="red"
        actions={done}
      >
        {lines.map((line, index) => (
          <Finding key={index} text={line} />
        ))}
        {shown < damage.length && (
          <Button
            mode="tinted"
            label={t('checkup.showMore')}
            onPress={() => setShown(shown + PAGE)}
          />
        )}
        <Text tone="muted">
          {t(damage.length > 0 ? 'checkup.repair' : 'checkup.repairDraft')}
        </Text>
      </Sheet>
    );
  }

  const kinds = KINDS.filter(kind => checked[kind] > 0);
  return (
    <Sheet
      title={t('checkup.sound')}
      icon="shield-check-outline"
      hue="green"
      actions={done}
    >
      <Text tone="muted">
        {t(kinds.length > 0 ? 'checkup.allRead' : 'checkup.nothingStored')}
      </Text>
      {kinds.map(kind => (
        <Finding
          key={kind}
          sound
          text={t(`checkup.counts.${kind}`, { count: checked[kind] })}
        />
      ))}
    </Sheet>
  );
}

function Finding({
  sound = false,
  text
}: {
  sound?: boolean;
  text: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Icon
        name={sound ? 'check-circle' : 'alert-circle'}
        tone={sound ? 'success' : 'danger'}
      />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
