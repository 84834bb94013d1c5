import { getPageLanguage, sendPage } from '../../../utils/pages.js';
import { buildDeletionPage, DELETION_PAGE_PATH } from './deletionPage.js';

export function addLegalRoutes(router, context, { allowAnyone }) {
  router.get(DELETION_PAGE_PATH, allowAnyone, (request, response) => {
    sendPage(response, buildDeletionPage(getPageLanguage(request), context.config.supportEmail));
  });
}
