// Finds what the app shows. Testing Library's own waiting queries print the whole screen on every
// miss, which made most of the tests' time.
import { act, screen } from '@testing-library/react-native';
import { DIRECTION_MARKS } from '../../scripts/drive/steps';

const PATIENCE_MS = 15_000;

export const pause = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

const isHidden = ({ props }) =>
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

function collect(node, found) {
  if (typeof node === 'string') return found;
  if (typeof node.type === 'string') {
    if (isHidden(node)) return found;
    found.push(node);
  }
  for (const child of node.children) collect(child, found);
  return found;
}

/** The native views that a screen reader would reach, a dialog's last. */
export const shown = (matches) => collect(screen.UNSAFE_root, []).filter(matches);

export const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

export const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

const tidy = (text) => text.replace(DIRECTION_MARKS, '').replace(/\s+/g, ' ').trim();

export const isWorded = (text, words) =>
  text !== undefined &&
  (words instanceof RegExp ? words.test(tidy(text)) : tidy(text) === tidy(words));

export const texts = (words) =>
  shown((node) => node.type === 'Text' && isWorded(textOf(node), words));

export const controls = (role, name) =>
  shown(
    (node) =>
      (node.props.role ?? node.props.accessibilityRole) === role &&
      isWorded(labelOf(node) ?? textOf(node), name),
  );

/** Resolves to the first answer of `look` that is not empty. */
export async function until(what, look) {
  const began = performance.now();
  for (;;) {
    const answer = look();
    if (answer && answer.length !== 0) return answer;
    if (performance.now() - began > PATIENCE_MS) {
      const words = shown((node) => node.type === 'Text').map(textOf);
      throw new Error(`Waited in vain for ${what}. The screen says: ${words.join(' | ')}`);
    }
    await pause(5);
  }
}
