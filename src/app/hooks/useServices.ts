import { useProvided } from '~/common/ui';
import { ServicesContext } from '../contexts/ServicesContext';
import type { Services } from '../lib/services';
import type { UnfinishedWork } from '../lib/unfinishedWork';
import type { NativeViews } from '../nativeViews';

export const useServices = (): Services =>
  useProvided(ServicesContext).services;

export const useNativeViews = (): NativeViews =>
  useProvided(ServicesContext).views;

export const useUnfinishedWork = (): UnfinishedWork =>
  useProvided(ServicesContext).unfinished;
