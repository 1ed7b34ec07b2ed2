import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  Button,
  IconBadge,
  ScrollBody,
  Tag,
  Text,
  useSheets
} from '~/common/ui';
import { useMeasuredPhoto } from '../../hooks/useMeasuredPhoto';
import { useProjectStatus } from '../../hooks/useProjectStatus';
import type { PhotoRole } from '../../lib/traveler/kinds';
import type { Project } from '../../lib/traveler/projects';
import Comparison from './Comparison';
import PhotoRows from './PhotoRows';
import PhotoSheet from './PhotoSheet';
import { PROJECT_LOOKS } from './projectLooks';
import SinglePhoto from './SinglePhoto';
import TargetRows from './TargetRows';

export default function ProjectBody({
  project,
  onDelete
}: {
  project: Project;
  onDelete: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const { show } = useSheets();
  const status = useProjectStatus(project);
  const before = useMeasuredPhoto(project.before);
  const { after } = project;

  // Replace is far down the page, and its result is at the top.
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [project.before.id, after?.id]);

  const choosePhoto = (role: PhotoRole): Promise<unknown> => {
    const closed: Promise<unknown> = show(close => (
      <PhotoSheet
        project={project}
        of={role}
        ghost={role === 'after' ? before.picture : null}
        onDone={() => {
          close();
          return closed;
        }}
      />
    ));
    return closed;
  };

  return (
    <ScrollBody ref={page}>
      <View className="flex-row items-center gap-3">
        {before.gauge}
        <IconBadge size={48} {...PROJECT_LOOKS[project.type]} />
        <View className="flex-1 gap-1">
          <Text variant="heading" level={2}>
            {project.title ?? t('capsule.damagedTitle')}
          </Text>
          <View className="flex-row">
            <Tag {...status} />
          </View>
        </View>
      </View>
      {after ? (
        <Comparison project={{ ...project, after }} before={before} />
      ) : (
        <>
          <SinglePhoto of="before" photo={before} />
          <Button
            icon="camera-plus-outline"
            label={t('traveler.photo.addAfter')}
            disabled={!before.picture && !before.failure}
            onPress={() => choosePhoto('after')}
          />
          <TargetRows project={project} />
        </>
      )}
      <PhotoRows
        photo={project.before}
        onReplace={() => choosePhoto('before')}
      />
      {after && (
        <PhotoRows photo={after} onReplace={() => choosePhoto('after')} />
      )}
      <Button
        mode="warning"
        icon="trash-can-outline"
        label={t('traveler.delete.title')}
        className="mt-2"
        onPress={onDelete}
      />
    </ScrollBody>
  );
}
