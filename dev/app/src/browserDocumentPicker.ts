import type { DocumentPicker } from '@derkenar/app/src/services/platform/documentPicker';

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? { file, byteCount: file.size, deleteCopy: () => undefined } : null);
      };
      document.body.appendChild(input).click();
    }),
};
