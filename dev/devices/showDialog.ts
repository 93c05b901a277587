function createElement(tagName: string, text: string): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  return element;
}

/** Stands in for a screen of the operating system. */
export function showDialog(title: string, message: string): void {
  const dialog = document.createElement('dialog');
  const button = createElement('button', 'Done');
  button.onclick = () => dialog.close();
  dialog.onclose = () => dialog.remove();
  dialog.ariaLabel = title;
  dialog.append(
    createElement('h2', title),
    createElement('p', message),
    button,
  );
  document.body.append(dialog);
  dialog.showModal();
}
