import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, Text, useSheets, useToast } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useJournal } from '../../hooks/useJournal';
import {
  type MeasuredPhoto,
  type Pair,
  useMeasuredPhoto
} from '../../hooks/useMeasuredPhoto';
import { Failure } from '../../lib/failure';
import { placePair } from '../../lib/traveler/geometry';
import {
  type CompleteProject,
  findProject,
  setAdjustment
} from '../../lib/traveler/projects';
import AlignEditor from './AlignEditor';
import CompareSlider from './CompareSlider';
import PhotoFrame from './PhotoFrame';
import PlacedPhoto from './PlacedPhoto';
import ShareSheet from './ShareSheet';
import SinglePhoto from './SinglePhoto';

/** The slider of a complete project, with Line up and Share. */
export default function Comparison({
  project,
  before
}: {
  project: CompleteProject;
  before: MeasuredPhoto;
}): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const attempt = useAttempt();
  const toast = useToast();
  const { show } = useSheets();
  const after = useMeasuredPhoto(project.after);
  const { adjustment } = project.after;
  const pair = before.picture &&
    after.picture && { before: before.picture, after: after.picture };

  // A sheet keeps what it opens with, and the screen can lag behind a save.
  const open = (
    render: (
      stored: CompleteProject,
      pair: Pair,
      close: () => void
    ) => ReactElement
  ): Promise<void> =>
    attempt(async () => {
      const stored = await findProject(journal, project.id);
      if (!pair || !stored?.after) throw new Failure('notFound');
      const complete = { ...stored, after: stored.after };
      await show(close => render(complete, pair, close));
    });
  const handleAlign = (): Promise<void> =>
    open((stored, pair, close) => (
      <AlignEditor
        pair={pair}
        initial={stored.after.adjustment}
        onSave={changed =>
          attempt(async () => {
            await setAdjustment(journal, stored.id, changed);
            toast(t('traveler.align.saved'));
            close();
          })
        }
      />
    ));
  const handleShare = (): Promise<void> =>
    open((stored, pair, close) => (
      <ShareSheet project={stored} pair={pair} onDone={close} />
    ));

  return (
    <View className="gap-3">
      {after.gauge}
      {before.failure || after.failure ? (
        <>
          <SinglePhoto of="before" photo={before} />
          <SinglePhoto of="after" photo={after} />
        </>
      ) : (
        <>
          <PhotoFrame aspect={before.picture?.aspect}>
            {stage =>
              pair && (
                <CompareSlider stage={stage}>
                  {role => (
                    <PlacedPhoto
                      uri={pair[role].uri}
                      stage={stage}
                      placement={placePair(stage, pair, adjustment)[role]}
                    />
                  )}
                </CompareSlider>
              )
            }
          </PhotoFrame>
          <Text variant="secondary" tone="hint" className="text-center">
            {t('traveler.compare.hint')}
          </Text>
          <ButtonRow>
            <Button
              mode="tinted"
              icon="crop-rotate"
              label={t('traveler.align.title')}

              disabled={!pair}
              onPress={handleAlign}
            />
            <Button
              icon="share-variant-outline"
              label={t('common.share')}

              disabled={!pair}
              onPress={handleShare}
            />
          </ButtonRow>
        </>
      )}
    </View>
  );
}
