import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MeasuredPhoto } from '../../hooks/useMeasuredPhoto';
import type { PhotoRole } from '../../lib/traveler/kinds';
import PrivateImage from '../media/PrivateImage';
import PhotoFrame from './PhotoFrame';
import PhotoTrouble from './PhotoTrouble';
import RoleTag from './RoleTag';

/** A photo that has nothing to be compared with. */
export default function SinglePhoto({
  of,
  photo: { picture, failure }
}: {
  of: PhotoRole;
  photo: MeasuredPhoto;
}): ReactElement {
  const { t } = useTranslation();
  if (failure) return <PhotoTrouble of={of} failure={failure} />;
  return (
    <PhotoFrame aspect={picture?.aspect}>
      {() =>
        picture && (
          <>
            <PrivateImage
              uri={picture.uri}
              label={t(`traveler.photos.${of}`)}
            />
            <RoleTag of={of} />
          </>
        )
      }
    </PhotoFrame>
  );
}
