import storageMock from '@react-native-async-storage/async-storage/jest/async-storage-mock';

const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/**
 * The library's in-memory mock, with Android's read limit and injectable faults.
 * `getFault(call)` returns 'reject', 'rejectAfterEffect', 'halt' or nothing for each call.
 */
export class FaultyStorage {
  calls = [];
  getFault = () => undefined;
  beforeCall = async () => {};
  isHalted = false;

  static async create(entries = []) {
    await storageMock.clear();
    await storageMock.multiSet(entries);
    Object.values(storageMock).forEach((method) => method.mockClear?.());
    return new FaultyStorage();
  }

  getAllKeys = () => this.runCall({ method: 'getAllKeys' }, () => storageMock.getAllKeys());

  getItem = (key) =>
    this.runCall({ method: 'getItem', key }, async () => (await this.readEntries([key]))[0][1]);

  multiGet = (keys) => this.runCall({ method: 'multiGet' }, () => this.readEntries(keys));

  setItem = (key, value) =>
    this.runCall({ method: 'setItem', key, byteCount: Buffer.byteLength(value) }, () =>
      storageMock.setItem(key, value),
    );

  multiRemove = (keys) =>
    this.runCall({ method: 'multiRemove' }, () => storageMock.multiRemove(keys));

  failWrites() {
    this.getFault = ({ method }) => (method === 'setItem' ? 'reject' : undefined);
  }

  failReads() {
    this.getFault = ({ method }) => (method === 'getItem' ? 'reject' : undefined);
  }

  clearFaults() {
    this.getFault = () => undefined;
    this.isHalted = false;
  }

  listWrites() {
    return this.calls.filter(({ method }) => method === 'setItem');
  }

  async listEntries() {
    return storageMock.multiGet(await storageMock.getAllKeys());
  }

  async findEntry(keyPart) {
    return (await this.listEntries()).find(([key]) => key.includes(keyPart));
  }

  async readEntries(keys) {
    const entries = await storageMock.multiGet(keys);
    if (entries.some(([, value]) => Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return entries;
  }

  async runCall(call, applyEffect) {
    const fault = this.getFault({ ...call, index: this.calls.length });
    this.calls.push(call);
    await this.beforeCall(call);
    // Once halted, no call has any effect, as if the process had been killed.
    if (fault === 'halt') this.isHalted = true;
    if (this.isHalted || fault === 'reject') throw new Error(`${call.method} failed`);
    const result = await applyEffect();
    if (fault === 'rejectAfterEffect') throw new Error(`${call.method} failed after its effect`);
    return result;
  }
}
