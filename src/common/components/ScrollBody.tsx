import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** A screen's scrolling column. It keeps the caret above the keyboard. */
export default function ScrollBody({
  children,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={56}
      // By default, hiding the keyboard restores the offset from before focus.
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ flexGrow: 1 }}
      {...props}
    >
      <View className="w-full max-w-content grow gap-4 self-center px-4 pb-6 pt-2">
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
