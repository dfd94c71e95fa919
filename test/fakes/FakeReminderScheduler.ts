export class FakeReminderScheduler {
  schedules = new Map();
  isPermissionGranted = true;
  isSchedulingBroken = false;
  promptCount = 0;
  maxScheduleCount = 0;
  nextId = 1;
  handler = null;
  hasPendingTap = false;

  async requestPermission() {
    this.promptCount += 1;
    return this.isPermissionGranted;
  }

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async schedule(time, text) {
    if (this.isSchedulingBroken) throw new Error('schedule failed');
    const id = `notification-${this.nextId++}`;
    this.schedules.set(id, { time, text });
    this.maxScheduleCount = Math.max(this.maxScheduleCount, this.schedules.size);
    return id;
  }

  async cancel(id) {
    this.schedules.delete(id);
  }

  async listScheduledIds() {
    return [...this.schedules.keys()];
  }

  onTap(handler) {
    this.handler = handler;
    if (this.hasPendingTap) this.fireTap();
    return () => {
      this.handler = null;
    };
  }

  /** With no subscriber, the tap waits, as one that launches the app does. */
  fireTap() {
    this.hasPendingTap = this.handler === null;
    this.handler?.();
  }

  listTimes() {
    return [...this.schedules.values()].map(({ time }) => time);
  }
}
