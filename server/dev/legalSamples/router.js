import { Router } from 'express';
import {
  getPageLanguage,
  renderLanguageLink,
  renderSections,
  sendPage,
} from '../../src/utils/pages.js';
import { devConfig } from '../config.js';
import { PRIVACY_POLICY } from './privacyPolicy.js';
import { TERMS } from './terms.js';

const { privacyPolicyUrl, termsUrl, termsVersion } = devConfig.legal;
const DOCUMENTS_BY_PATH = { [privacyPolicyUrl]: PRIVACY_POLICY, [termsUrl]: TERMS };
const NOTICES = {
  en: `Version ${termsVersion}. This is a sample, not a legal document.`,
  fr: `Version ${termsVersion}. Ceci est un exemple, sans valeur juridique.`,
};

/** Serves the documents that a deployment publishes on its own website. */
export function createLegalSamplesRouter() {
  const router = Router();
  for (const [path, document] of Object.entries(DOCUMENTS_BY_PATH)) {
    router.get(path, (request, response) => {
      const language = getPageLanguage(request);
      const { title, sections } = document[language];
      const body = `<p>${NOTICES[language]}</p>${renderSections(sections)}${renderLanguageLink(language)}`;
      sendPage(response, { language, title, body });
    });
  }
  return router;
}
