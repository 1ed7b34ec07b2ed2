import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from './Button';
import IconButton from './IconButton';
import Text from './Text';

/** The keyboard hides a footer, and in a long text it has no key to close it. */
function DoneWhileTyping({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return useKeyboardState(keyboard => keyboard.isVisible) ? (
    <Button mode="text" label={t('common.done')} onPress={Keyboard.dismiss} />
  ) : (
    children
  );
}

/**
 * A page with its title, clear of the system's bars. One pushed on the stack
 * gets Back. Put a `ScrollBody` or a `List` inside.
 */
export default function Screen({
  title,
  right,
  footer,
  children
}: {
  title: string;
  right?: ReactNode;
  /** Stays in view below the body: the place for a form's main button. */
  footer?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const navigator = navigation?.getState().type;
  const insets = useSafeAreaInsets();
  const pushed = navigator === 'stack';
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: navigator === 'tab' ? 0 : insets.bottom
      }}
    >
      <View
        className={`min-h-14 w-full max-w-content flex-row items-center gap-1 self-center py-1.5 pr-2 ${pushed ? 'pl-1' : 'pl-4'}`}
      >
        {pushed && (
          <IconButton
            icon="chevron-left"
            size={30}
            label={t('common.back')}
            onPress={() => navigation?.goBack()}
          />
        )}
        <Text
          variant={pushed ? 'subtitle' : 'title'}
          level={1}
          className="flex-1"
        >
          {title}
        </Text>
        {footer ? <DoneWhileTyping>{right}</DoneWhileTyping> : right}
      </View>
      <View className="flex-1">{children}</View>
      {footer && (
        <View className="border-t border-line">
          <View className="w-full max-w-content gap-2 self-center px-4 py-3">
            {footer}
          </View>
        </View>
      )}
    </View>
  );
}
