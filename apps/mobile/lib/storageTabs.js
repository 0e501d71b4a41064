import { singleTab } from '@callboard/sync';

export function createStorageTabs() {
  return singleTab;
}
