import { DAY_MS } from '@callboard/core/records';
import { ACCESS_PROFILES } from './accessProfiles.js';
import { purgeServer } from './purge.js';

const CLOCK_ERRORS_MS = [-3650 * DAY_MS, -DAY_MS, 600_000, 400 * DAY_MS];

export const FAULT_STEPS = {
  goOffline: ({ device }) => device.network.setOnline(false),
  goOnline: ({ device }) => device.network.setOnline(true),
  restartApp: ({ device }) => device.killApp(),

  killBetweenWrites({ device, variant }) {
    device.writesUntilKill = variant % 6;
  },

  loseAcknowledgement({ device, variant }) {
    device.network.faults.lostResponseCount = 1 + (variant % 3);
  },

  repeatDelivery({ device, variant }) {
    device.network.faults.duplicateDelaysMs.push(variant * 500);
  },

  delaySnapshots({ device, variant }) {
    device.network.faults.snapshotDelayMs = variant * 300;
  },

  fillStorage({ device, variant }) {
    device.storage.capacity = Math.floor((device.storage.getSize() * variant) / 50);
  },

  freeStorage({ device }) {
    device.storage.capacity = Infinity;
  },

  corruptShard({ device, variant }) {
    const { values } = device.storage;
    const keys = [...values.keys()].filter((key) => !key.includes('/queue/'));
    const key = keys[variant % keys.length];
    if (key) values.set(key, values.get(key).slice(0, variant));
    device.killApp();
  },

  setWrongClock({ device, variant }) {
    device.clockErrorMs = CLOCK_ERRORS_MS[variant % CLOCK_ERRORS_MS.length];
  },

  changeGrants({ server, device, profile }) {
    if (device.userId === server.getAgency().ownerUserId) return;
    server.updateAccount(device.userId, ACCESS_PROFILES[profile]);
  },

  toggleAccount({ server, device }) {
    if (device.userId === server.getAgency().ownerUserId) return;
    const isActive = server.getRecord('accounts', device.userId).state === 'active';
    server.updateAccount(device.userId, { state: isActive ? 'disabled' : 'active' });
  },

  /** 35 days pass and the purge runs. Devices that are offline or not running have missed deletes. */
  stayAwayForWeeks({ server, clock, device, ledger }) {
    device.network.setOnline(false);
    clock.skipBy(35 * DAY_MS);
    purgeServer(server);
    ledger.recordPurge();
  },
};
