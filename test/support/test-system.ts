import { createCredentials } from './credentials';
import { HeadlessDevice } from './headless-device';
import { startMemoryBackend } from './memory-backend';
import { createSampleBundle } from './sample-course';

/** An in-memory backend and the devices that call it. `stop` releases all of them. */
export async function startTestSystem({ serverBundle = createSampleBundle() } = {}) {
  const backend = await startMemoryBackend({ bundle: serverBundle });
  const devices = [];

  async function launchDevice(options) {
    const device = new HeadlessDevice({
      apiUrl: backend.url,
      bundle: createSampleBundle(),
      ...options,
    });
    devices.push(device);
    return device.launchApp();
  }

  return {
    backend,
    launchDevice,

    /** Resolves to a device that has registered `credentials` and finished its first sync. */
    async registerDevice({ credentials = createCredentials(), ...options } = {}) {
      const device = await launchDevice(options);
      await device.account.register(credentials);
      await device.syncRecords();
      return device;
    },

    /** Resolves to a device that has signed in with `credentials` and finished its first sync. */
    async signInDevice({ credentials, ...options }) {
      const device = await launchDevice(options);
      await device.account.logIn(credentials);
      await device.syncRecords();
      return device;
    },

    async stop() {
      await Promise.all(devices.map((device) => device.closeApp()));
      await backend.stop();
    },
  };
}
