/** A ReminderScheduler that lists its items in memory. Set `permission` to "granted" or "denied". */
export function createFakeReminderScheduler(permission = "granted") {
  let scheduleCount = 0;

  const scheduler = {
    permission,
    scheduledItems: [],

    async cancel(id) {
      scheduler.scheduledItems = scheduler.scheduledItems.filter((item) => item.id !== id);
    },

    hasPermission: async () => scheduler.permission === "granted",
    requestPermission: () => scheduler.hasPermission(),

    async schedule(time, startDate) {
      scheduleCount += 1;
      const id = `reminder-${scheduleCount}`;
      scheduler.scheduledItems.push({ id, startDate, time });

      return id;
    },
  };

  return scheduler;
}
