import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

const isHostElement = element => typeof element.type === 'string';

// Pressable gives its host view `onClick`.
const isControl = element =>
  isHostElement(element) && (Boolean(element.props.onClick) || element.type === 'TextInput');

const getTestId = element => element.props.testID ?? element.type;

/** Follows the phones' rule: an element's label, else the text of its visible descendants. */
function getAccessibleName(node, isHidden) {
  if (typeof node === 'string') {
    return node;
  }
  if (isHostElement(node) && isHidden(node)) {
    return '';
  }
  const label = isHostElement(node) && (node.props['aria-label'] ?? node.props.accessibilityLabel);
  return label || node.children.map(child => getAccessibleName(child, isHidden)).join('');
}

// A screen reader treats an `accessible` view as one element, and cannot reach a control inside it.
function hasAccessibleAncestor({ parent }) {
  return (
    Boolean(parent) &&
    ((isHostElement(parent) && parent.props.accessible) || hasAccessibleAncestor(parent))
  );
}

/** Returns a description of each control on screen that a screen reader cannot name or reach. */
export function listAccessibilityProblems() {
  // Without the cache, every element inspects all of its ancestors and their siblings again.
  const cache = new WeakMap();
  const isHidden = element => isHiddenFromAccessibility(element, { cache });
  const controls = screen.root.findAll(isControl).filter(control => !isHidden(control));
  return [
    ...controls
      .filter(control => getAccessibleName(control, isHidden).trim() === '')
      .map(control => `No accessible name: testID=${getTestId(control)}`),
    ...controls
      .filter(hasAccessibleAncestor)
      .map(control => `Inside an accessible view: testID=${getTestId(control)}`),
  ];
}
