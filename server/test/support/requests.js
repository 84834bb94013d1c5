/** Calls `sendRequest(index)` `count` times, one after the other. */
export async function repeatRequest(count, sendRequest) {
  for (let index = 0; index < count; index += 1) await sendRequest(index);
}
