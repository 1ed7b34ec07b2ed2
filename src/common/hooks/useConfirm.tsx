import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import type { IconName } from '../components/Icon';
import Sheet from '../components/Sheet';
import Text from '../components/Text';
import { useSheets } from './useSheets';

interface Question {
  title: string;
  icon: IconName;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Asks in a sheet. Anything but the confirm button is a no. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const { t } = useTranslation();
  const { show } = useSheets();
  return useCallback(
    async ({ title, icon, message, confirmLabel, cancelLabel, destructive }) =>
      (await show<boolean>(close => (
        <Sheet
          title={title}
          icon={icon}
          hue={destructive ? 'red' : 'amber'}
          actions={
            <>
              <Button
                mode="tinted"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => close(false)}
              />
              <Button
                mode={destructive ? 'destructive' : 'filled'}
                label={confirmLabel}
                onPress={() => close(true)}
              />
            </>
          }
        >
          <Text tone="muted">{message}</Text>
        </Sheet>
      ))) ?? false,
    [show, t]
  );
}
