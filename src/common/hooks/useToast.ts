import { type ShowToast, ToastContext } from '../contexts/ToastContext';
import { useProvided } from './useProvided';

export const useToast = (): ShowToast => useProvided(ToastContext);
