import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '~/common/ui';

export default function RevealScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('reveal.title')} />;
}
