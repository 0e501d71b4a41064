export { createMemoryNetwork } from './memoryNetwork.js';
export { createMemoryServer } from './memoryServer.js';
export { createMemoryStorage } from './memoryStorage.js';
export { createMemoryTransport } from './memoryTransport.js';
