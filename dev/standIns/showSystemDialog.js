import escapeHtml from 'escape-html';

/**
 * Shows a dialog in place of a prompt that a phone's operating system would show.
 *
 * @param {{ title: string, message: string, confirmLabel: string, input?: object }} options
 *   `input` holds the properties of an optional input element.
 * @returns {Promise<{ isConfirmed: boolean, value?: string }>}
 */
export function showSystemDialog({ title, message, confirmLabel, input }) {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = title;
  dialog.innerHTML = `
    <form method="dialog">
      <h2>${escapeHtml(title)}</h2>
      <p>${escapeHtml(message)}</p>
      ${input ? `<input required aria-label="${escapeHtml(title)}">` : ''}
      <button value="confirm">${escapeHtml(confirmLabel)}</button>
      <button value="cancel" formnovalidate>Cancel</button>
    </form>`;
  const inputElement = input && Object.assign(dialog.querySelector('input'), input);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve({ isConfirmed: dialog.returnValue === 'confirm', value: inputElement?.value });
    });
  });
}
