import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorCard, Text } from '~/common/ui';
import type { TemplateId } from '../../lib/capsules/templates';
import { RITUAL_LOOKS } from './ritualLooks';

/** Guidance above the form. It is never part of the letter. */
export default function RitualPrompt({ id }: { id: TemplateId }): ReactElement {
  const { t } = useTranslation();
  return (
    <ColorCard compact {...RITUAL_LOOKS[id]}>
      <Text variant="heading" tone="white" level={2}>
        {t(`create.templates.${id}.question`)}
      </Text>
      <Text variant="secondary" tone="white">
        {t(`create.templates.${id}.more`)}
      </Text>
    </ColorCard>
  );
}
