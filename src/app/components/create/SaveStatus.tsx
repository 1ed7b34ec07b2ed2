import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, ErrorText, Text } from '~/common/ui';
import type { Autosave } from '../../lib/drafts/autosave';

interface Props {
  autosave: Autosave;
}

/** Beside the form's title. It keeps its size, so the title never rewraps. */
export function SaveStatus({ autosave }: Props): ReactElement {
  const { t } = useTranslation();
  const state = useSyncExternalStore(autosave.subscribe, autosave.state);
  return (
    <Text
      tone="hint"
      maxFontSizeMultiplier={1.2}
      className="min-w-20 pr-2 text-right"
      style={{ fontSize: 12 }}
    >
      {(state === 'saving' || state === 'saved') && t(`create.draft.${state}`)}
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
    <ScrollView
      alwaysBounceVertical={false}
      className="max-h-[45%] w-full max-w-content shrink-0 grow-0 self-center bg-dangerTint"
      contentContainerClassName="flex-row flex-wrap items-center justify-end py-1 pl-4"
    >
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
    </ScrollView>
  );
}
