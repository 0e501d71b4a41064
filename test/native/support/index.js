export * from './device';
export * from './renderApp';
