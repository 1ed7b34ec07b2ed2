import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '../../lib/capsules/attachments';
import ShareOriginal from '../media/ShareOriginal';
import VideoCard from '../media/VideoCard';
import VoiceNote from '../media/VoiceNote';

const PLAYERS = { video: VideoCard, audio: VoiceNote };

/** A player for each attachment of one kind, numbered when there are several. */
export default function Players({
  kind,
  attachments
}: {
  kind: keyof typeof PLAYERS;
  attachments: Attachment[];
}): ReactElement[] {
  const { t } = useTranslation();
  const Player = PLAYERS[kind];
  const noun = t(`media.${kind}`);
  return attachments
    .filter(attachment => attachment.kind === kind)
    .map((attachment, index, { length }) => {
      const name =
        length > 1
          ? t('media.numbered', { name: noun, number: index + 1 })
          : noun;
      return (
        <Player
          key={attachment.id}
          attachment={attachment}
          name={name}
          action={
            <ShareOriginal
              sealed={attachment}
              label={t('media.share', { name })}
            />
          }
        />
      );
    });
}
