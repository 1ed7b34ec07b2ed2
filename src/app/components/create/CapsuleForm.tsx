import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorText, Screen, ScrollBody, usePress } from '~/common/ui';
import { useAfterSeal } from '../../hooks/useAfterSeal';
import type { Attaching } from '../../hooks/useAttaching';
import { useAttempt } from '../../hooks/useAttempt';
import { useAutosave } from '../../hooks/useAutosave';
import { useJournal } from '../../hooks/useJournal';
import { useSections } from '../../hooks/useSections';
import { type CapsuleFields, capsuleRules } from '../../lib/capsules/rules';
import { isTemplateId } from '../../lib/capsules/templates';
import { type Draft, sealDraft } from '../../lib/drafts/draft';
import {
  getDefaultFields,
  restartUnlockDelay
} from '../../lib/drafts/suggestions';
import { failureCode } from '../../lib/failure';
import { PAYWALL } from '../../screens';
import AttachmentsField from './AttachmentsField';
import {
  CategoryField,
  LetterField,
  TitleField,
  UnlockField,
  UnlockSummary
} from './FormFields';
import LeaveGuard from './LeaveGuard';
import RitualPrompt from './RitualPrompt';
import { SaveFailure, SaveStatus } from './SaveStatus';

/** The fields that can be wrong, from the top of the form. */
const CHECKED = ['title', 'body', 'unlockAt'] as const;

export default function CapsuleForm({
  draft,
  attaching
}: {
  draft: Draft;
  attaching: Attaching;
}): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const { clock } = journal.services;
  const navigation = useNavigation();
  const attempt = useAttempt();
  const afterSeal = useAfterSeal();
  const { setBody, section, scrollTo } = useSections<
    (typeof CHECKED)[number] | 'attachments'
  >();

  const attached = draft.attachments.length + attaching.waiting.length;
  const form = useForm<CapsuleFields>({
    defaultValues: draft.fields
      ? restartUnlockDelay(draft.fields, clock.now())
      : getDefaultFields(clock.now()),
    shouldFocusError: false,
    resolver: (...input) =>
      zodResolver(capsuleRules(clock.now(), attached))(...input)
  });
  const { control, getFieldState, setFocus, trigger } = form;
  const focusLetter = useCallback(() => setFocus('body'), [setFocus]);
  const autosave = useAutosave(draft.id, form);
  // An attachment answers the message that the capsule is empty.
  useEffect(() => {
    if (attached > 0 && getFieldState('body').invalid) void trigger('body');
  }, [attached, getFieldState, trigger]);

  const seal = async (fields: CapsuleFields): Promise<void> => {
    if (!(await attaching.retry(draft.id))) return scrollTo('attachments');
    try {
      await sealDraft(journal, draft.id, fields);
    } catch (error) {
      if (failureCode(error) === 'limitReached') navigation.navigate(PAYWALL);
      // The date may have come too near meanwhile, which its field then says.
      else if (await trigger()) throw error;
      return;
    }
    await afterSeal(fields);
  };
  const [handleSeal, sealing] = usePress(() =>
    attempt(async () => {
      await form.handleSubmit(seal)();
      const wrong = CHECKED.find(name => getFieldState(name).invalid);
      if (wrong) scrollTo(wrong);
    })
  );

  const templateId = draft.fields?.templateId ?? null;
  return (
    <Screen
      title={t('create.form.heading')}
      right={<SaveStatus autosave={autosave} />}
      footer={
        <>
          <UnlockSummary control={control} />
          <Button
            icon="email-lock"
            label={t('create.form.seal')}
            busy={sealing}
            disabled={attaching.source !== null}
            onPress={handleSeal}
          />
        </>
      }
    >
      <LeaveGuard autosave={autosave} attaching={attaching} />
      <SaveFailure autosave={autosave} />
      <ScrollBody ref={setBody}>
        <View ref={section('column')} className="gap-4">
          {!draft.fields && <ErrorText message={t('create.draft.damaged')} />}
          {isTemplateId(templateId) && <RitualPrompt id={templateId} />}
          <View ref={section('title')}>
            <TitleField control={control} onNext={focusLetter} />
          </View>
          <View ref={section('body')}>
            <LetterField control={control} />
          </View>
          <View ref={section('attachments')}>
            <AttachmentsField
              draft={draft}
              attaching={attaching}
              beforeAdding={autosave.flush}
            />
          </View>
          <View ref={section('unlockAt')}>
            <UnlockField control={control} />
          </View>
          <CategoryField control={control} />
        </View>
      </ScrollBody>
    </Screen>
  );
}
