import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, TextField } from '~/common/ui';

export default function PassphraseField({
  right,
  ...props
}: ComponentProps<typeof TextField>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      right={
        <View className="flex-row">
          {right}
          <IconButton
            role="switch"
            aria-checked={shown}
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            size={20}
            label={t('backup.passphrase.show')}
            className="-my-3"
            onPress={() => setShown(!shown)}
          />
        </View>
      }
      {...props}
    />
  );
}
