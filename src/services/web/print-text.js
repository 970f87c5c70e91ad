/** Prints `text` alone. Printing the page would include the patients listed on it. */
export function printText(text) {
  const frame = Object.assign(document.createElement('iframe'), { hidden: true });

  document.body.append(frame);

  const { contentDocument, contentWindow } = frame;

  Object.assign(contentDocument.body.style, { font: '18pt/1.5 sans-serif', whiteSpace: 'pre-wrap' });
  contentDocument.body.textContent = text;
  contentWindow.addEventListener('afterprint', () => frame.remove());
  contentWindow.print();
}
