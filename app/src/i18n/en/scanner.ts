import type { scanner as turkish } from '../tr/scanner';

export const scanner: typeof turkish = {
  title: 'Scan barcode',
  hint: 'Line up the barcode on the back cover.',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  batch: 'Shelve as you scan',
  batchDescription: 'Each book you scan goes on the shelf you choose.',
  typeIsbn: 'Type the ISBN',
  find: 'Find book',
  openSettings: 'Settings',
  suggest: 'Suggest',
  denied: {
    title: 'No camera access',
    message: 'Type the ISBN below, or allow access in Settings.',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'Type the ISBN instead. It’s printed above the barcode.',
  },
  results: {
    notIsbn: 'That’s not an ISBN',
    absent: 'This ISBN isn’t in the Library',
    failed: 'Couldn’t look up the book',
    pending: 'Looking it up…',
    shelved: 'Shelved',
    alreadyShelved: 'Already shelved',
  },
  notIsbnHint: 'Book barcodes start with 978 or 979.',
};
