const PUBLISHERS = [];

/** Brings the notifications and widgets in line with the local store. */
export function publishState(services) {
  return services.publishQueue.runCoalescedTask(async () => {
    for (const publish of PUBLISHERS) {
      try {
        await publish(services);
      } catch (error) {
        services.crashReporter.reportError(error);
      }
    }
  });
}
