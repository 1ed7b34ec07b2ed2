import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Sheet,
  Text,
  type TouchableProps,
  useSheets
} from '~/common/ui';
import { CATEGORY_LOOKS } from '../components/categoryLooks';
import type { Capsule } from '../lib/capsules/capsules';
import { useDeleteCapsule } from './useDeleteCapsule';
import { useExportCapsule } from './useExportCapsule';

export type CapsuleMenu = (
  capsule: Capsule
) => Pick<
  TouchableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** Gives a row its actions, behind a long press and for screen readers. */
export function useCapsuleMenu(): CapsuleMenu {
  const { t } = useTranslation();
  const { show } = useSheets();
  const exportCapsule = useExportCapsule();
  const deleteCapsule = useDeleteCapsule();
  return useCallback(
    capsule => {
      const actions = [
        {
          name: 'export',
          label: t('capsules.export'),
          icon: 'export-variant',
          mode: 'tinted',
          run: exportCapsule
        },
        {
          name: 'delete',
          label: t('common.delete'),
          icon: 'trash-can-outline',
          mode: 'warning',
          run: deleteCapsule
        }
      ] as const;
      const perform = (name?: string): void =>
        void actions.find(action => action.name === name)?.run(capsule);
      return {
        accessibilityActions: actions.map(({ name, label }) => ({
          name,
          label
        })),
        onAccessibilityAction: event => perform(event.nativeEvent.actionName),
        onLongPress: () =>
          show<string>(close => (
            <Sheet
              compact
              title={t('capsules.menu')}
              {...CATEGORY_LOOKS[capsule.category]}
            >
              <Text variant="heading">
                {capsule.title ?? t('capsule.damagedTitle')}
              </Text>
              {actions.map(({ name, label, icon, mode }) => (
                <Button
                  key={name}
                  label={label}
                  icon={icon}
                  mode={mode}
                  onPress={() => close(name)}
                />
              ))}
            </Sheet>
          )).then(perform)
      };
    },
    [deleteCapsule, exportCapsule, show, t]
  );
}
