import type { Documents } from '../world';

const FRAME_ID = 'printed-document';

/** expo-print would print the whole window here, so the document gets a frame of its own. */
export const browserDocuments: Documents = {
  open: ({ html }) =>
    new Promise((resolve) => {
      document.getElementById(FRAME_ID)?.remove();
      const frame = Object.assign(document.createElement('iframe'), {
        id: FRAME_ID,
        hidden: true,
        srcdoc: html,
      });
      frame.addEventListener('load', () => {
        frame.contentWindow?.print();
        resolve();
      });
      document.body.append(frame);
    }),

  /** A page cannot get at the PDF that its browser prints, so it shares the HTML. */
  async share({ name, html }) {
    const files = [new File([html], `${name}.html`, { type: 'text/html' })];
    if (!('canShare' in navigator) || !navigator.canShare({ files })) return false;
    try {
      await navigator.share({ files });
    } catch (error) {
      if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
    }
    return true;
  },

  eraseSaved: () => document.getElementById(FRAME_ID)?.remove(),
};
