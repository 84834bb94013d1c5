import { Router } from 'express';
import { getPageLanguage, sendPage } from '../../../utils/pages.js';
import { buildDeletionPage, DELETION_PAGE_PATH } from './deletionPage.js';

export function createLegalRouter(context, { allowAnyone }) {
  const router = Router();

  router.get(DELETION_PAGE_PATH, allowAnyone, (request, response) => {
    sendPage(response, buildDeletionPage(getPageLanguage(request), context.config.supportEmail));
  });

  return router;
}
