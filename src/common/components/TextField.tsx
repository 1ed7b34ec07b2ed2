import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { CurtainContext } from '../contexts/CurtainContext';
import { useTheme } from '../theme';
import Field from './Field';

/** It takes no `maxLength`, which would cut pasted text silently. */
export default function TextField({
  label,
  right,
  error,
  className = '',
  ...props
}: Omit<TextInputProps, 'maxLength'> & {
  ref?: Ref<TextInput>;
  label: string;
  right?: ReactNode;
  error?: string | undefined;
}): ReactElement {
  const { colors } = useTheme();
  const covered = useContext(CurtainContext);
  return (
    <Field label={label} right={right} error={error}>
      <TextInput
        aria-label={label}
        className={`min-h-12 rounded-md border bg-card px-3 py-2.5 text-[1rem] text-ink ${error ? 'border-danger' : 'border-outline'} ${className}`}
        placeholderTextColor={colors.hint}
        cursorColor={colors.primary}
        selectionColor={Platform.select({ ios: colors.primary })}
        autoComplete="off"
        importantForAutofill="no"
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        {...(covered && { readOnly: true })}
      />
    </Field>
  );
}
