import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { Icon, IconButton, useTheme } from '~/common/ui';
import { useLock } from '../../hooks/useLock';

export default function SearchField({
  value,
  onChange,
  onFocus
}: {
  value: string;
  onChange: (value: string) => void;
  onFocus: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { locked } = useLock();
  return (
    <View className="w-full max-w-content self-center px-4 pb-1">
      <View className="justify-center">
        <TextInput
          role="searchbox"
          aria-label={t('capsules.search.label')}
          className="min-h-12 rounded-3xl bg-card px-11 py-2.5 text-[1rem] text-ink"
          placeholder={t('capsules.search.hint')}
          placeholderTextColor={colors.hint}
          cursorColor={colors.primary}
          selectionColor={Platform.select({ ios: colors.primary })}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          importantForAutofill="no"
          enterKeyHint="search"
          readOnly={locked}
          value={value}
          onChangeText={onChange}
          onFocus={onFocus}
        />
        <View className="absolute left-4" style={{ pointerEvents: 'none' }}>
          <Icon name="magnify" tone="hint" />
        </View>
        {value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            tone="hint"
            label={t('capsules.search.clear')}
            className="absolute right-0.5"
            onPress={() => onChange('')}
          />
        )}
      </View>
    </View>
  );
}
