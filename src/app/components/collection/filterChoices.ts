import type { ParseKeys } from 'i18next';
import type { IconName, Look } from '~/common/ui';
import { CATEGORIES } from '../../lib/capsules/categories';
import type { CapsuleState } from '../../lib/capsules/rules';
import { CONTENT_TYPES, type ContentType } from '../../lib/collection/entries';
import type { Filters } from '../../lib/collection/select';
import { CATEGORY_LOOKS } from '../categoryLooks';

export interface FilterChoice extends Look {
  label: ParseKeys;
  isOn(filters: Filters): boolean;
  toggle(filters: Filters): Filters;
}

const ICONS: Record<CapsuleState | ContentType, IconName> = {
  locked: 'lock-outline',
  ready: 'email-alert-outline',
  opened: 'email-open-outline',
  text: 'text',
  photo: 'image-outline',
  video: 'video-outline',
  audio: 'microphone-outline'
};

function choice<Group extends keyof Filters>(
  group: Group,
  value: Filters[Group][number],
  label: ParseKeys,
  look: Look
): FilterChoice {
  const chosen = (filters: Filters): string[] => filters[group];
  const isOn = (filters: Filters): boolean => chosen(filters).includes(value);
  return {
    ...look,
    label,
    isOn,
    toggle: filters => ({
      ...filters,
      [group]: isOn(filters)
        ? chosen(filters).filter(other => other !== value)
        : [...chosen(filters), value]
    })
  };
}

const amber = (value: keyof typeof ICONS): Look => ({
  hue: 'amber',
  icon: ICONS[value]
});

export const FILTER_GROUPS: { title: ParseKeys; choices: FilterChoice[] }[] = [
  {
    title: 'capsules.filters.state',
    choices: (['locked', 'ready', 'opened'] as const).map(state =>
      choice('states', state, `capsule.states.${state}`, amber(state))
    )
  },
  {
    title: 'capsules.filters.content',
    choices: CONTENT_TYPES.map(type =>
      choice('contents', type, `capsules.contents.${type}`, amber(type))
    )
  },
  {
    title: 'capsules.filters.category',
    choices: CATEGORIES.map(name =>
      choice(
        'categories',
        name,
        `capsule.categories.${name}`,
        CATEGORY_LOOKS[name]
      )
    )
  }
];

export const activeChoices = (filters: Filters): FilterChoice[] =>
  FILTER_GROUPS.flatMap(group => group.choices).filter(({ isOn }) =>
    isOn(filters)
  );
