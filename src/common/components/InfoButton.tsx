import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../hooks/useSheets';
import Button from './Button';
import type { IconName } from './Icon';
import IconButton from './IconButton';
import Sheet from './Sheet';
import Text from './Text';

/** The (i) beside a label, which explains it in a sheet. */
export default function InfoButton({
  title,
  text,
  icon = 'information-outline'
}: {
  title: string;
  text: string;
  icon?: IconName;
}): ReactElement {
  const { t } = useTranslation();
  const { show } = useSheets();
  const handlePress = (): Promise<unknown> =>
    show(close => (
      <Sheet
        title={title}
        icon={icon}
        actions={<Button label={t('common.gotIt')} onPress={() => close()} />}
      >
        <Text tone="muted">{text}</Text>
      </Sheet>
    ));
  return (
    <IconButton
      icon="information-outline"
      size={18}
      label={t('common.about', { topic: title })}
      className="-my-3"
      onPress={handlePress}
    />
  );
}
