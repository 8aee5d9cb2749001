import escapeHtml from 'escape-html';

/** The text and HTML parts of a message. `text` is escaped, so users' text cannot add markup. */
export function createMailBody(text: string): {text: string; html: string} {
  const paragraphs = text
    .split(/\n{2,}/)
    .map(paragraph => `<p>${escapeHtml(paragraph).replaceAll('\n', '<br>')}</p>`);
  const style = 'font-family: system-ui, sans-serif; font-size: 16px; line-height: 1.5';
  return {text, html: `<div style="${style}">${paragraphs.join('')}</div>`};
}
