import { StyleSheet } from 'react-native';

const hasShape = ({ props = {} }) =>
  /aspect-/.test(props.className) ||
  StyleSheet.flatten(props.style)?.aspectRatio;

/** What a browser draws and a phone does not, in a rendered tree. */
export function phoneFaults({ type, props: { className = '' }, children }) {
  if (type === 'Text' || !children) return [];
  // Yoga takes the height from a shaped child that a wrapping row stretches.
  const stretches = /flex-wrap/.test(className) && !/items-/.test(className);
  return children.flatMap(child => {
    if (typeof child === 'string') return `Bare text in "${className}"`;
    if (stretches && hasShape(child)) return `A lost shape in "${className}"`;
    return phoneFaults(child);
  });
}
