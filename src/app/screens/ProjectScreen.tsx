import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollBody } from '~/common/ui';
import Pending from '../components/Pending';
import ProjectBody from '../components/traveler/ProjectBody';
import { useDeletion } from '../hooks/useDeletion';
import { useJournal } from '../hooks/useJournal';
import { useRecords } from '../hooks/useRecords';
import { deleteProject, findProject } from '../lib/traveler/projects';
import type { ScreenProps } from '../screens';

export default function ProjectScreen({
  navigation,
  route
}: ScreenProps<'PROJECT'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const journal = useJournal();
  const deleteIfConfirmed = useDeletion();
  const { data: project, ...loading } = useRecords(
    useCallback(journal => findProject(journal, id), [id])
  );

  const handleDelete = (): Promise<void> =>
    deleteIfConfirmed(
      t('traveler.delete', {
        returnObjects: true,
        title: project?.title ?? t('capsule.damagedTitle')
      }),
      () => {
        navigation.goBack();
        return deleteProject(journal, id);
      }
    );

  return (
    <Screen
      title={t(project ? `traveler.types.${project.type}` : 'traveler.title')}
    >
      {project && (
        <ProjectBody
          key={project.id}
          project={project}
          onDelete={handleDelete}
        />
      )}
      {project === undefined && <Pending {...loading} />}
      {project === null && (
        <ScrollBody>
          <EmptyState
            icon="image-off-outline"
            title={t('traveler.gone')}
            hint={t('failures.notFound')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
