import type en from '../en/backup';

export default {
  title: 'Copia y restauración'
} satisfies typeof en;
