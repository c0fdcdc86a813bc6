// Prints the page itself, with the slip in place of the app: tablets' browsers print frames badly.
import { pageStyle } from './style';
import type { Printer } from './types';

const ID = 'routing-slip';

const onlyOnPaper = `
#${ID} { display: none; }
@media print {
  ${pageStyle}
  html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light; }
  body > :not(#${ID}) { display: none !important; }
  #${ID} { display: block; }
}`;

let undo: (() => void) | undefined;

export const printer: Printer = {
  async print({ name, markup }) {
    printer.clear();
    const style = Object.assign(document.createElement('style'), { textContent: onlyOnPaper });
    const host = Object.assign(document.createElement('div'), { id: ID });
    host.attachShadow({ mode: 'open' }).innerHTML = markup;
    document.body.append(style, host);
    // The browser names the PDF after the page.
    const { title } = document;
    document.title = name;
    undo = () => {
      style.remove();
      host.remove();
      document.title = title;
    };
    await document.fonts.load('1em Inter', host.shadowRoot?.textContent ?? '').catch(() => undefined);
    window.print();
  },

  // Not on `afterprint`, which Android fires while its preview is still drawing the page.
  clear() {
    undo?.();
    undo = undefined;
  },
};
