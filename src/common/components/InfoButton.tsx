import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotice } from '../hooks/useNotice';
import type { ColorToken } from '../palette';
import type { IconName } from './Icon';
import IconButton from './IconButton';

/** The (i) beside a label, which explains it in a sheet. */
export default function InfoButton({
  title,
  text,
  icon = 'information-outline',
  tone = 'primary'
}: {
  title: string;
  text: string;
  icon?: IconName;
  tone?: ColorToken;
}): ReactElement {
  const { t } = useTranslation();
  const notice = useNotice();
  return (
    <IconButton
      icon="information-outline"
      size={18}
      tone={tone}
      label={t('common.about', { topic: title })}
      className="-my-3"
      onPress={() => notice({ title, icon, message: text })}
    />
  );
}
