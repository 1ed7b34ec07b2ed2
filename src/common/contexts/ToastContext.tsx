import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets
} from 'react-native-safe-area-context';
import Toasts from 'react-native-toast-notifications';
import Icon from '../components/Icon';
import Text from '../components/Text';
import { HUES } from '../palette';
import { CurtainContext } from './CurtainContext';

const LOOKS = {
  success: { icon: 'check-circle', hue: 'green' },
  info: { icon: 'information', hue: 'slate' },
  danger: { icon: 'alert-circle', hue: 'red' }
} as const;

/** A touch hides a success toast at once, and any other after this long. */
const MIN_DISPLAY_MS = 1500;

type Tone = keyof typeof LOOKS;

export type ShowToast = (message: string, tone?: Tone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({
  children
}: {
  children: ReactNode;
}): ReactElement {
  const toasts = useRef<Toasts>(null);
  const { top } = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const [latest, setLatest] = useState<{
    message: string;
    tone: Tone;
    key: number;
  }>();
  const show = useCallback<ShowToast>(
    (message, tone = 'success') =>
      setLatest(last => ({ message, tone, key: (last?.key ?? 0) + 1 })),
    []
  );

  // A toast raised beneath a cover waits, so it is neither spoken nor missed.
  const covered = useContext(CurtainContext);
  const shown = useRef(latest);
  const shownAt = useRef(0);
  useEffect(() => {
    if (covered || !latest || latest === shown.current) return;
    shown.current = latest;
    shownAt.current = performance.now();
    toasts.current?.show(latest.message, { type: latest.tone });
    AccessibilityInfo.announceForAccessibility(latest.message);
  }, [covered, latest]);

  // A toast covers the header, so the next touch hides it.
  const handleTouch = (): boolean => {
    const displayMs = performance.now() - shownAt.current;
    if (latest?.tone === 'success' || displayMs >= MIN_DISPLAY_MS) {
      toasts.current?.hideAll();
    }
    return false;
  };

  return (
    <ToastContext value={show}>
      <View className="flex-1" onStartShouldSetResponderCapture={handleTouch}>
        {children}
      </View>
      {/* Touches pass through, so a toast never blocks the Back button. */}
      <View
        className="absolute inset-x-0"
        style={{ pointerEvents: 'none', top }}
      >
        <Toasts
          // In a shared container, a toast that leaves can take a new one along.
          key={latest?.key}
          ref={toasts}
          placement="top"
          offset={4}
          duration={6000}
          swipeEnabled={false}
          renderToast={({ message, type }) => {
            const { icon, hue } = LOOKS[type as Tone];
            return (
              <View
                role="alert"
                className="flex-row items-center gap-3 rounded-xl px-4 py-3"
                style={{
                  backgroundColor: HUES[hue].deep,
                  width: Math.min(width - 24, 600)
                }}
              >
                <Icon name={icon} tone="white" />
                <Text variant="button" tone="white" className="flex-1">
                  {message}
                </Text>
              </View>
            );
          }}
        />
      </View>
    </ToastContext>
  );
}
