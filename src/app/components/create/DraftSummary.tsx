import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge, Text } from '~/common/ui';
import type { Draft } from '../../lib/drafts/draft';
import { CATEGORY_LOOKS } from '../categoryLooks';

/** More than two lines hold, without laying out a whole letter. */
const OPENING = /^.{0,300}/u;

const opening = (text = ''): string | undefined =>
  OPENING.exec(text.trim().replace(/\s+/g, ' '))?.[0] || undefined;

/** Enough of the draft to recognise it by. */
export default function DraftSummary({
  draft: { fields, attachments }
}: {
  draft: Draft;
}): ReactElement {
  const { t } = useTranslation();
  const excerpt = opening(fields?.body);
  return (
    <View className="flex-row items-center gap-3">
      <IconBadge {...CATEGORY_LOOKS[fields?.category ?? 'personal']} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">
          {opening(fields?.title) ?? t('create.draft.untitled')}
        </Text>
        {excerpt && (
          <Text variant="secondary" tone="muted" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
        {attachments.length > 0 && (
          <Text variant="secondary" tone="hint">
            {t('create.draft.attachments', { count: attachments.length })}
          </Text>
        )}
      </View>
    </View>
  );
}
