import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, ScrollBody } from '~/common/ui';
import CapsuleFinder from '../components/collection/CapsuleFinder';
import Pending from '../components/Pending';
import { useCollection } from '../hooks/useCollection';
import { CREATE, HOME } from '../screens';

export default function CapsulesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [snapshot, collection] = useCollection();
  const { orders, reading, failure } = snapshot;
  return (
    <Screen title={t('capsules.title')}>
      {orders.createdAt.length > 0 ? (
        <CapsuleFinder
          snapshot={snapshot}
          onSearch={collection.includeLetters}
        />
      ) : reading || failure ? (
        <Pending failure={failure} retry={collection.catchUp} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="email-multiple-outline"
            title={t('capsules.empty.title')}
            hint={t('capsules.empty.hint')}
          >
            <Button
              icon="feather"
              label={t('timeline.create')}
              onPress={() => navigation.navigate(HOME, { screen: CREATE })}
            />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}
