import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect
} from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import Concealed from '../components/Concealed';

/** True beneath a cover, where nothing may speak or take input. */
export const CurtainContext = createContext(false);

/** What Android's Back does while a cover shows. */
export function leaveApp(): true {
  BackHandler.exitApp();
  return true;
}

/** Shows `cover` in place of the children, which keep their state. */
export function Curtain({
  cover,
  children
}: {
  cover: ReactElement | null;
  children: ReactNode;
}): ReactElement {
  const covered = cover !== null;
  useEffect(() => {
    if (!covered) return;
    Keyboard.dismiss();
    const subscriptions = [
      // A field that appears beneath the cover may focus itself.
      Keyboard.addListener('keyboardDidShow', Keyboard.dismiss),
      BackHandler.addEventListener('hardwareBackPress', () => leaveApp())
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [covered]);

  return (
    <>
      <Concealed when={covered}>
        <CurtainContext value={covered}>{children}</CurtainContext>
      </Concealed>
      {covered && <View className="absolute inset-0 bg-page">{cover}</View>}
    </>
  );
}
