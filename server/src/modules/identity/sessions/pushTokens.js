import { deleteSessionPushTokens, upsertPushToken } from './pushTokenRepository.js';

export { deletePushTokens, selectPushTargets as listPushTargets } from './pushTokenRepository.js';

export async function setPushToken(context, { sessionId, token, language = null }) {
  await upsertPushToken(context, { sessionId, token, language });
  await deleteSessionPushTokens(context, { sessionId, keptToken: token });
}

export async function removePushToken(context, sessionId) {
  await deleteSessionPushTokens(context, { sessionId });
}
