import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorText, Text } from '~/common/ui';
import type { Autosave } from '../../lib/drafts/autosave';

interface Props {
  autosave: Autosave;
}

/** A quiet word beside the form's title. */
export function SaveStatus({ autosave }: Props): ReactElement | null {
  const { t } = useTranslation();
  const state = useSyncExternalStore(autosave.subscribe, autosave.state);
  if (state !== 'saving' && state !== 'saved') return null;
  return (
    <Text variant="caption" tone="hint" className="pr-2">
      {t(`create.draft.${state}`)}
    </Text>
  );
}

/** Goes above the form, where neither scrolling nor the keyboard hides it. */
export function SaveFailure({ autosave }: Props): ReactElement | null {
  const { t } = useTranslation();
  const state = useSyncExternalStore(autosave.subscribe, autosave.state);
  if (state === 'untouched' || state === 'saving' || state === 'saved') {
    return null;
  }
  return (
    <View className="w-full max-w-content flex-row flex-wrap items-center justify-end self-center bg-dangerTint py-1 pl-4">
      <View className="grow basis-48">
        <ErrorText
          message={t('create.draft.saveFailed', {
            reason: t(`failures.${state}`)
          })}
        />
      </View>
      <Button
        mode="warning"
        label={t('common.retry')}
        onPress={autosave.flush}
      />
    </View>
  );
}
