import { type ComponentProps, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import Text from '../components/Text';
import { useSheets } from './useSheets';

type Notice = Pick<ComponentProps<typeof Sheet>, 'title' | 'icon' | 'hue'> & {
  message: string;
  detail?: ReactNode;
};

/** Says something in a sheet, which unlike a toast waits to be read. */
export function useNotice(): (notice: Notice) => Promise<void> {
  const { t } = useTranslation();
  const { show } = useSheets();
  return useCallback(
    ({ message, detail, ...header }) =>
      show(close => (
        <Sheet
          {...header}
          actions={<Button label={t('common.gotIt')} onPress={() => close()} />}
        >
          <Text tone="muted">{message}</Text>
          {detail}
        </Sheet>
      )),
    [show, t]
  );
}
