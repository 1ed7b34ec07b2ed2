import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState
} from 'react';
import { Keyboard, Pressable } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Concealed from '../components/Concealed';
import { CurtainContext, leaveApp } from './CurtainContext';

export interface Sheets {
  /**
   * Shows a `Sheet` or `FullScreen` above everything. Resolves once it has
   * fully closed, with what `close` was given, or undefined when dismissed.
   */
  show<Result = void>(
    render: (close: (result?: Result) => void) => ReactElement,
    options?: {
      dismissable: boolean;
      /** Answers Android's Back where the sheet cannot simply be dismissed. */
      onBack?: () => void;
    }
  ): Promise<Result | undefined>;
  /**
   * Dismisses every sheet that would go without a question. Resolves once those
   * have closed, and the others too.
   */
  dismissAll(): Promise<void>;
}

/** Decides whether a sheet may be dismissed. */
type Guard = () => Promise<boolean>;

interface Layer {
  key: number;
  content: ReactElement;
  open: boolean;
  dismiss: (() => void) | null;
  isGuarded: () => boolean;
  setGuard: (guard: Guard | null) => void;
  onBack: (() => void) | undefined;
  onClosed: () => void;
}

export const SheetContext = createContext<Sheets | null>(null);

/** Dismisses the enclosing sheet. Null when that is not allowed. */
export const DismissContext = createContext<(() => void) | null>(null);

export const GuardContext = createContext<Layer['setGuard'] | null>(null);

let nextKey = 0;

/** Hosts sheets in the app's own tree: a native modal would cover the lock. */
export function SheetProvider({
  children
}: {
  children: ReactNode;
}): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);
  const awaitingNone = useRef<(() => void)[]>([]);
  useEffect(() => {
    if (layers.length > 0) return;
    for (const resolve of awaitingNone.current.splice(0)) resolve();
  }, [layers]);

  const sheets = useMemo((): Sheets => {
    const closeWhere = (matches: (layer: Layer) => boolean): void => {
      Keyboard.dismiss();
      setLayers(all =>
        all.map(layer => (matches(layer) ? { ...layer, open: false } : layer))
      );
    };
    return {
      dismissAll: () =>
        new Promise(resolve => {
          awaitingNone.current.push(resolve);
          closeWhere(layer => layer.dismiss !== null && !layer.isGuarded());
        }),
      show: (render, { dismissable, onBack } = { dismissable: true }) =>
        new Promise(resolve => {
          const key = nextKey++;
          // The first answer stands, whatever is tapped while the sheet leaves.
          let answer: (() => void) | undefined;
          const close: Parameters<typeof render>[0] = result => {
            answer ??= () => resolve(result);
            closeWhere(layer => layer.key === key);
          };
          let guard: Guard | null = null;
          const dismiss = async (): Promise<void> => {
            if (!guard || (await guard())) close();
          };
          const layer: Layer = {
            key,
            content: render(close),
            open: true,
            dismiss: dismissable ? () => void dismiss() : null,
            isGuarded: () => guard !== null,
            setGuard: next => void (guard = next),
            onBack,
            onClosed() {
              setLayers(all => all.filter(other => other.key !== key));
              if (answer) answer();
              else resolve(undefined);
            }
          };
          Keyboard.dismiss();
          setLayers(all => [...all, layer]);
        })
    };
  }, []);

  return (
    <SheetContext value={sheets}>
      <Concealed when={layers.length > 0}>{children}</Concealed>
      {layers.map((layer, index) => (
        <Concealed key={layer.key} when={index < layers.length - 1}>
          <SheetLayer layer={layer} />
        </Concealed>
      ))}
    </SheetContext>
  );
}

function SheetLayer({ layer }: { layer: Layer }): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const covered = useContext(CurtainContext);
  const duration = useReducedMotion() ? 1 : 300;
  // The library reports no hiding for a modal that it never showed.
  const [shown, setShown] = useState(false);
  const handleDismiss = (): void => layer.dismiss?.();
  return (
    <Modal
      coverScreen={false}
      isVisible={layer.open || !shown}
      deviceWidth={width}
      deviceHeight={height}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          className="flex-1 bg-black"
          onPress={handleDismiss}
        />
      }
      backdropOpacity={0.45}
      useNativeDriver
      style={{ margin: 0 }}
      // A sheet that opens beneath a cover hears Back before the cover does.
      onBackButtonPress={covered ? leaveApp : (layer.onBack ?? handleDismiss)}
      onModalShow={() => setShown(true)}
      onModalHide={layer.onClosed}
    >
      <DismissContext value={layer.dismiss}>
        <GuardContext value={layer.setGuard}>{layer.content}</GuardContext>
      </DismissContext>
    </Modal>
  );
}
