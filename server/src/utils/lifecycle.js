/**
 * Turns `transitions`, which maps each status of a resource to those that can follow it, into
 * `{ openStatuses, isOpen, canTransition, assertTransition }`. A status that nothing follows is final.
 */
export function defineLifecycle(resourceName, transitions) {
  const isOpen = (status) => transitions[status].length > 0;
  const canTransition = (fromStatus, toStatus) => transitions[fromStatus].includes(toStatus);

  function assertTransition(fromStatus, toStatus) {
    if (canTransition(fromStatus, toStatus)) return;
    throw new Error(
      `The status of ${resourceName} cannot change from ${fromStatus} to ${toStatus}`,
    );
  }

  return {
    openStatuses: Object.keys(transitions).filter(isOpen),
    isOpen,
    canTransition,
    assertTransition,
  };
}
