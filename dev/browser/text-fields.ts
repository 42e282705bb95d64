/** Gives multi-line fields two behaviours of a phone that react-native-web lacks. */
export function imitateNativeTextFields() {
  // The field grows with its text.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );

  // In a field with a labelled return key, that key adds no line.
  function handleKeyDown({ key, isComposing, target }: KeyboardEvent) {
    const hasReturnKey = target instanceof HTMLTextAreaElement && target.enterKeyHint !== '';
    if (key === 'Enter' && !isComposing && hasReturnKey) target.blur();
  }
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}
