const SWITCH_TYPES = ['RCTSwitch', 'AndroidSwitch'];

function isControl({ type, props }) {
  // Pressable gives its host view `onClick`, and a link in a Text has `onPress`.
  return (
    type === 'TextInput' ||
    SWITCH_TYPES.includes(type) ||
    Boolean(props.onClick ?? props.onPress)
  );
}

function getAccessibleName(node) {
  if (typeof node === 'string') {
    return node;
  }
  const { type, props, children } = node;
  if (props['aria-hidden']) {
    return '';
  }
  // Unlike the other components, Switch does not convert `aria-label` for the native view.
  const ariaLabel = SWITCH_TYPES.includes(type) ? null : props['aria-label'];
  return (
    ariaLabel ??
    props.accessibilityLabel ??
    children.map(getAccessibleName).join('')
  );
}

function describeControl({ type, props, parent }) {
  return `${props.role ?? type} in "${getAccessibleName(parent)}"`;
}

/** Describes each control under `root` for which a screen reader has no name to announce. */
export function listUnlabeledControls(root) {
  return root
    .queryAll(isControl)
    .filter(control => getAccessibleName(control).trim() === '')
    .map(describeControl);
}
