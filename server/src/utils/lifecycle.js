/**
 * Turns `transitions`, which maps each status of a resource to those that can follow it, into
 * `{ openStatuses, isOpen, assertTransition }`. A status that nothing follows is final.
 */
export function defineLifecycle(resourceName, transitions) {
  const isOpen = (status) => transitions[status].length > 0;

  function assertTransition(fromStatus, toStatus) {
    if (transitions[fromStatus].includes(toStatus)) return;
    throw new Error(
      `The status of ${resourceName} cannot change from ${fromStatus} to ${toStatus}`,
    );
  }

  return { openStatuses: Object.keys(transitions).filter(isOpen), isOpen, assertTransition };
}
