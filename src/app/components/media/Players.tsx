import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '../../lib/capsules/attachments';
import ShareOriginal from './ShareOriginal';
import VideoCard from './VideoCard';
import VoiceNote from './VoiceNote';

const PLAYERS = { video: VideoCard, audio: VoiceNote };

/** A player for each attachment of one kind, numbered when there are several. */
export default function Players({
  kind,
  attachments,
  renderAction
}: {
  kind: keyof typeof PLAYERS;
  attachments: Attachment[];
  /** Takes the place of Share. */
  renderAction?: (attachment: Attachment, name: string) => ReactElement;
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
            renderAction?.(attachment, name) ?? (
              <ShareOriginal
                sealed={attachment}
                label={t('media.share', { name })}
              />
            )
          }
        />
      );
    });
}
