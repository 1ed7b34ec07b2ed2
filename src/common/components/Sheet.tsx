import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  useKeyboardState
} from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets
} from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { DismissContext } from '../contexts/SheetContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { type Hue, HUES } from '../palette';
import ButtonRow from './ButtonRow';
import type { IconName } from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Watermark from './Watermark';

const DISMISS_DRAG = 100;
const LEAVING_MS = 400;
const SHORT_SCREEN = 700;

/** The floating sheet. Show it through `useSheets`. */
export default function Sheet({
  title,
  icon,
  hue = 'amber',
  compact = false,
  actions,
  children
}: {
  title: string;
  icon: IconName;
  hue?: Hue;
  /** A low header, for a sheet with much in it. */
  compact?: boolean;
  /** Buttons, with the main one last. */
  actions?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const dismiss = useContext(DismissContext);
  const { top, bottom } = useSafeAreaInsets();
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const low = useSafeAreaFrame().height < SHORT_SCREEN || typing || compact;
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const { scrollViewRef, contentRef } = useScrollToFocusedInput(
    viewportHeight,
    contentHeight
  );
  useAnnouncement(title);

  const dragged = useSharedValue(0);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateY: dragged.get() }]
  }));
  const drag = Gesture.Pan()
    .enabled(dismiss !== null)
    .activeOffsetY(10)
    .onChange(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      const far = translationY > DISMISS_DRAG;
      if (dismiss && far) scheduleOnRN(dismiss);
      // A sheet that asks before it goes has to come back too.
      dragged.set(withDelay(far ? LEAVING_MS : 0, withTiming(0)));
    });
  const margins = {
    marginTop: top + 12,
    marginBottom: typing ? 8 : Math.max(bottom, 20)
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={styles.area}
    >
      <Animated.View style={[styles.sheet, margins, following]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="shrink overflow-hidden rounded-2xl bg-card"
          onAccessibilityEscape={() => dismiss?.()}
        >
          <GestureDetector gesture={drag}>
            <View
              collapsable={false}
              className={`justify-end py-3 pl-4 pr-14 ${low ? 'min-h-[60px]' : 'min-h-32'}`}
              style={{ backgroundColor: HUES[hue].deep }}
            >
              <Watermark icon={icon} size={low ? 90 : 160} />
              <Text
                variant={low ? 'subtitle' : 'title'}
                tone="white"
                level={1}
                className="py-1 uppercase"
              >
                {title}
              </Text>
            </View>
          </GestureDetector>
          {dismiss && (
            <IconButton
              icon="close"
              tone="white"
              label={t('common.close')}
              className="absolute right-2 top-2"
              onPress={dismiss}
            />
          )}
          <ScrollView
            ref={scrollViewRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            onLayout={event =>
              setViewportHeight(event.nativeEvent.layout.height)
            }
            onContentSizeChange={(_, height) => setContentHeight(height)}
          >
            <View ref={contentRef} className="gap-4 p-4">
              {children}
            </View>
          </ScrollView>
          {actions && (
            <>
              {/* The rule shows that the text goes on beneath the buttons. */}
              <View
                className="h-px bg-line"
                style={{ opacity: Number(contentHeight > viewportHeight + 1) }}
              />
              <ButtonRow className="px-4 pb-4 pt-2">{actions}</ButtonRow>
            </>
          )}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: { width: '95%', maxWidth: 600, flexShrink: 1 }
});
