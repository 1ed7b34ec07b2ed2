import SystemPicker, {
  DateTimePickerAndroid
} from '@react-native-community/datetimepicker';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '~/app/nativeViews';
import { Button, useTheme } from '~/common/ui';
import { system } from './system';

/** The pickers also move the part that they do not show, to meet a minimum. */
function applyPick({ mode, value }: DateTimePickerProps, picked: Date): Date {
  return set(
    value,
    mode === 'date'
      ? {
          year: picked.getFullYear(),
          month: picked.getMonth(),
          date: picked.getDate()
        }
      : {
          hours: picked.getHours(),
          minutes: picked.getMinutes(),
          seconds: 0,
          milliseconds: 0
        }
  );
}

const sharedOptions = (
  props: DateTimePickerProps
): Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate'> & {
  onValueChange: (event: unknown, picked: Date) => void;
} => ({
  mode: props.mode,
  value: props.value,
  // Whole days only: iOS would otherwise show the minimum in place of a time
  // that is too early, while the form still holds that time.
  ...(props.mode === 'date' &&
    props.minimumDate && { minimumDate: startOfDay(props.minimumDate) }),
  onValueChange: (_, picked) => props.onChange(applyPick(props, picked))
});

function CompactPicker(props: DateTimePickerProps): ReactElement {
  const { dark, colors } = useTheme();
  const [pendingValue, setPendingValue] = useState<Date | null>(null);

  const handleDismiss = (): void => {
    if (pendingValue) props.onChange(pendingValue);
    setPendingValue(null);
  };

  return (
    <SystemPicker
      {...sharedOptions({
        ...props,
        value: pendingValue ?? props.value,
        onChange: props.commitOnDismiss ? setPendingValue : props.onChange
      })}
      onDismiss={handleDismiss}
      accessibilityLabel={props.label}
      display="compact"
      accentColor={colors.primary}
      themeVariant={dark ? 'dark' : 'light'}
    />
  );
}

function DialogButton(props: DateTimePickerProps): ReactElement {
  const { mode, label, text } = props;

  // The dialog is a window of its own, which would stay above the app lock.
  // Android can refuse to close it on leaving, so returning closes it too.
  useEffect(() => {
    const dismiss = (): void =>
      void DateTimePickerAndroid.dismiss(mode).catch(() => {});
    const unwatch = system.onPresence(dismiss);
    return () => {
      unwatch();
      dismiss();
    };
  }, [mode]);

  const handlePress = (): void => {
    const { weekStartsOn, uses24HourClock } = system.region();
    DateTimePickerAndroid.open({
      ...sharedOptions(props),
      firstDayOfWeek: weekStartsOn,
      is24Hour: uses24HourClock
    });
  };

  return (
    <Button
      mode="tinted"
      icon={mode === 'date' ? 'calendar' : 'clock-outline'}
      label={text}
      aria-label={`${label}, ${text}`}
      onPress={handlePress}
    />
  );
}

export default Platform.OS === 'ios' ? CompactPicker : DialogButton;
