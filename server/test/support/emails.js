export function listEmailsTo(gateways, address) {
  return gateways.mail.listMessages().filter(({ to }) => to === address);
}

/** Runs the jobs of `testServer`, and returns every email that `address` has then received. */
export async function receiveEmails({ gateways, runJobs }, address) {
  await runJobs();
  return listEmailsTo(gateways, address);
}

/** Returns the match of `pattern` in the latest of `emails` that has one. */
export function findLatestCode(emails, pattern) {
  return emails.findLast(({ text }) => pattern.test(text)).text.match(pattern)[0];
}
