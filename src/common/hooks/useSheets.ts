import { SheetContext, type Sheets } from '../contexts/SheetContext';
import { useProvided } from './useProvided';

export const useSheets = (): Sheets => useProvided(SheetContext);
