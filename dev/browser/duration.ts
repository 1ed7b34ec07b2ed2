/**
 * The length of what an element is loading, or null when it cannot play it.
 * MediaRecorder's WebM states none until a seek has run into its end.
 */
export const measureDuration = (
  element: HTMLMediaElement
): Promise<number | null> =>
  new Promise(resolve => {
    element.onerror = () => resolve(null);
    element.ondurationchange = () => {
      if (Number.isFinite(element.duration)) {
        element.ondurationchange = null;
        element.currentTime = 0;
        resolve(element.duration);
      } else {
        element.currentTime = Number.MAX_SAFE_INTEGER;
      }
    };
  });

export function unload(element: HTMLMediaElement): void {
  element.removeAttribute('src');
  element.load();
}
