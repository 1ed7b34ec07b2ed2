import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, ErrorText, Sheet, Text, useTheme } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import type { Pair } from '../../hooks/useMeasuredPhoto';
import { useSharePicture } from '../../hooks/useSharePicture';
import type { CompleteProject } from '../../lib/traveler/projects';
import PrivateImage from '../media/PrivateImage';
import Backstage from './Backstage';
import Poster from './Poster';
import { PROJECT_LOOKS } from './projectLooks';

/** Draws the side-by-side picture, and shows it before anything is shared. */
export default function ShareSheet({
  project,
  pair,
  onDone
}: {
  project: CompleteProject;
  pair: Pair;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const attempt = useAttempt();
  const title = project.title ?? t(`traveler.types.${project.type}`);
  const [poster, setPoster] = useState<View | null>(null);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [displayed, setDisplayed] = useState({ before: false, after: false });
  const [undrawable, setUndrawable] = useState(false);
  const {
    uri,
    share,
    failure = undrawable ? 'unexpected' : undefined
  } = useSharePicture(
    displayed.before && displayed.after ? poster : null,
    title
  );

  return (
    <Sheet
      compact
      title={t('traveler.share.title')}
      icon="share-variant-outline"
      hue={PROJECT_LOOKS[project.type].hue}
      actions={
        <>
          <Button mode="tinted" label={t('common.cancel')} onPress={onDone} />
          <Button
            icon="share-variant-outline"
            label={t('common.share')}
            disabled={!share}
            onPress={() => share && attempt(() => share().finally(onDone))}
          />
        </>
      }
    >
      {failure ? (
        <ErrorText message={t(`failures.${failure}`)} />
      ) : (
        <View
          className="w-full justify-center overflow-hidden rounded-xl border border-line bg-paper"
          style={{ aspectRatio }}
        >
          {uri ? (
            <PrivateImage uri={uri} label={t('traveler.share.preview')} />
          ) : (
            <ActivityIndicator
              size="large"
              color={colors.primary}
              aria-label={t('traveler.share.drawing')}
            />
          )}
        </View>
      )}
      <Text variant="secondary" tone="muted">
        {t('traveler.share.privacy')}
      </Text>
      <Backstage>
        <Poster
          ref={setPoster}
          project={project}
          title={title}
          pair={pair}
          onLayout={({ nativeEvent: { layout } }) =>
            setAspectRatio(layout.width / layout.height)
          }
          onDisplay={role => setDisplayed(now => ({ ...now, [role]: true }))}
          onError={() => setUndrawable(true)}
        />
      </Backstage>
    </Sheet>
  );
}
