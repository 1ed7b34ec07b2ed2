// Grouped settings rows.
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { HUES } from '../palette';
import { useTheme } from '../theme';
import Concealed from './Concealed';
import Icon, { type IconName } from './Icon';
import SectionTitle from './SectionTitle';
import Tag from './Tag';
import Text from './Text';
import Touchable from './Touchable';

interface RowProps {
  icon: IconName;
  label: string;
  /** A line beneath the label. */
  hint?: string;
}

const ROW = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

const spoken = (...parts: (string | undefined)[]): string =>
  parts.filter(Boolean).join(', ');

export function RowGroup({
  title,
  children
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      {title && <SectionTitle>{title}</SectionTitle>}
      <View className="overflow-hidden rounded-xl bg-card">
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <View className="ml-12 h-px bg-line" />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

function RowContent({
  icon,
  label,
  hint,
  children
}: RowProps & { children?: ReactNode }): ReactElement {
  return (
    <>
      <Icon name={icon} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text className="shrink">{label}</Text>
          {children}
        </View>
        {hint && (
          <Text variant="secondary" tone="hint">
            {hint}
          </Text>
        )}
      </View>
    </>
  );
}

/** A row that shows a value or holds a control of its own. */
export function Row(props: RowProps & { children?: ReactNode }): ReactElement {
  return (
    <View className={ROW}>
      <RowContent {...props} />
    </View>
  );
}

export function LinkRow({
  value,
  tag,
  onPress,
  ...row
}: RowProps & {
  value?: string | undefined;
  tag?: string | undefined;
  onPress: () => unknown;
}): ReactElement {
  return (
    <Touchable
      aria-label={spoken(row.label, value, tag, row.hint)}
      className={ROW}
      onPress={onPress}
    >
      <RowContent {...row}>
        {tag && <Tag label={tag} />}
        {value && (
          <Text variant="secondary" tone="hint" className="shrink">
            {value}
          </Text>
        )}
      </RowContent>
      <Icon name="chevron-right" size={18} tone="hint" />
    </Touchable>
  );
}

/** The whole row is the switch, which makes it a large enough target. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: RowProps & {
  value: boolean;
  onChange: (value: boolean) => unknown;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={spoken(row.label, row.hint)}
      aria-checked={value}
      className={ROW}
      onPress={() => onChange(!value)}
    >
      <RowContent {...row}>
        <View className="h-8 w-16">
          <Concealed when>
            <View className="flex-1 flex-row items-center justify-end">
              <Switch
                value={value}
                thumbColor={colors.white}
                trackColor={{ false: colors.hint, true: HUES.amber.deep }}
                {...{ activeThumbColor: colors.white }}
              />
            </View>
          </Concealed>
        </View>
      </RowContent>
    </Touchable>
  );
}
