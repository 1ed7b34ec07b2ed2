import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow, RowGroup, Screen, ScrollBody, Text } from '~/common/ui';
import { FEATURE_LOOKS } from '../components/featureLooks';
import WaxSeal from '../components/WaxSeal';
import { useJournal } from '../hooks/useJournal';
import { useRecords } from '../hooks/useRecords';
import { useRestore } from '../hooks/useRestore';
import { useSettings } from '../hooks/useSettings';
import { FREE_CAPSULES } from '../lib/premium/limits';
import { readPlanUsage } from '../lib/premium/usage';
import {
  BACKUP,
  PAYWALL,
  PREDICTIONS,
  PRIVACY,
  SETTINGS,
  TRAVELER
} from '../screens';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { premium } = useSettings();
  const { data: usage } = useRecords(readPlanUsage);
  const journal = useJournal();
  const restore = useRestore();
  const mark = premium ? undefined : t('paywall.title');

  return (
    <Screen title={t('more.title')}>
      <ScrollBody>
        <RowGroup title={t('more.lookAhead')}>
          <LinkRow
            icon={FEATURE_LOOKS.traveler.icon}
            label={t('traveler.title')}
            hint={t('more.travelerHint')}
            tag={mark}
            onPress={() => navigate(TRAVELER)}
          />
          <LinkRow
            icon={FEATURE_LOOKS.predictions.icon}
            label={t('predictions.title')}
            hint={t('more.predictionsHint')}
            tag={mark}
            onPress={() => navigate(PREDICTIONS)}
          />
        </RowGroup>
        <RowGroup title={t('more.thisPhone')}>
          <LinkRow
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => navigate(SETTINGS)}
          />
          <LinkRow
            icon={FEATURE_LOOKS.backup.icon}
            label={t('backup.title')}
            tag={mark}
            onPress={() => navigate(BACKUP)}
          />
          <LinkRow
            icon="import"
            label={t('backup.import.row')}
            onPress={() => restore({ journal })}
          />
        </RowGroup>
        <RowGroup title={t('more.app')}>
          <LinkRow
            icon={FEATURE_LOOKS.premium.icon}
            label={t('paywall.title')}
            value={
              premium
                ? t('more.owned')
                : usage &&
                  t(
                    usage.capsules < FREE_CAPSULES ? 'more.usage' : 'more.full',
                    { used: usage.capsules, max: FREE_CAPSULES }
                  )
            }
            onPress={() => navigate(PAYWALL)}
          />
          <LinkRow
            icon={FEATURE_LOOKS.privacy.icon}
            label={t('privacy.title')}
            onPress={() => navigate(PRIVACY)}
          />
        </RowGroup>
        <View className="items-center gap-2 pt-4">
          <WaxSeal size={44} />
          <Text variant="secondary" tone="hint" className="text-center">
            {t('more.promise')}
          </Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}
