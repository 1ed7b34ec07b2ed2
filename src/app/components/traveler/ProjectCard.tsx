import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, IconBadge, Tag, Text, Touchable } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import { useProjectStatus } from '../../hooks/useProjectStatus';
import { dayStart } from '../../lib/time/days';
import type { Project, ProjectPhoto } from '../../lib/traveler/projects';
import { PROJECT } from '../../screens';
import SealedPhoto from '../media/SealedPhoto';
import WaitBar from '../WaitBar';
import { PROJECT_LOOKS } from './projectLooks';

const Thumbnail = ({ photo }: { photo: ProjectPhoto }): ReactElement => (
  <View className="flex-1 overflow-hidden rounded-xl bg-skeleton">
    {/* A recycled row must not show the last project's photo meanwhile. */}
    <SealedPhoto key={photo.file} sealed={photo} label="" />
  </View>
);

export default function ProjectCard({
  project
}: {
  project: Project;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const status = useProjectStatus(project);
  const { id, before, after, createdAt } = project;
  const look = PROJECT_LOOKS[project.type];
  const title = project.title ?? t('capsule.damagedTitle');
  const type = t(`traveler.types.${project.type}`);
  const target = dayStart(project.targetDate).getTime();

  return (
    <Touchable
      aria-label={[title, type, status.label].join(', ')}
      onPress={() => navigation.navigate(PROJECT, { id })}
    >
      <Card>
        <View className="flex-row gap-2">
          <View className="aspect-square flex-1">
            <Thumbnail photo={before} />
          </View>
          <View className="aspect-square flex-1">
            {after ? (
              <Thumbnail photo={after} />
            ) : (
              <View className="flex-1 items-center justify-center gap-1 rounded-xl border border-dashed border-hint p-2">
                <Icon name="camera-plus-outline" size={28} tone="hint" />
                <Text
                  variant="secondary"
                  tone="hint"
                  maxFontSizeMultiplier={1.5}
                  className="text-center"
                >
                  {format.date(target)}
                </Text>
              </View>
            )}
          </View>
        </View>
        <View className="flex-row items-center gap-3">
          <IconBadge {...look} />
          <View className="flex-1 gap-0.5">
            <Text variant="strong">{title}</Text>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text variant="secondary" tone="hint">
                {type}
              </Text>
              <Tag {...status} />
            </View>
          </View>
        </View>
        {!after && <WaitBar from={createdAt} until={target} hue={look.hue} />}
      </Card>
    </Touchable>
  );
}
