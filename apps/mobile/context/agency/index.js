export * from './accountHooks';
export { AgencyProvider } from './AgencyProvider';
export { wipeLocalData } from './engineLifecycle';
export * from './loadingHooks';
export * from './recordHooks';
export * from './statusHooks';
