import type { Language } from '@wayfinch/common';
import { getTranslator } from '../locales/getTranslator.ts';
import { loadTemplate, type PageContent } from './sendPage.ts';

const PATH_BY_PAGE_NAME = {
  privacy: '/privacy',
  terms: '/terms',
  accountDeletion: '/delete-account',
};

const SECTION_KEYS_BY_PAGE_NAME = {
  privacy: ['stored', 'location', 'ai', 'visible', 'services', 'ads', 'retention', 'choices'],
  terms: ['account', 'accuracy', 'content', 'rules', 'moderation', 'sponsored', 'ending'],
};

interface Section {
  title: string;
  paragraphs: string[];
}

const renderLinks = loadTemplate<{ links: { label: string; url: string }[] }>('legalLinks');
const renderDocument = loadTemplate<{
  title: string;
  intro: string;
  sections: Section[];
  links: PageContent['body'];
}>('legalDocument');

/** Links to the other two legal pages. */
export function renderLegalLinks(
  currentPageName: keyof typeof PATH_BY_PAGE_NAME,
  language: Language,
): PageContent['body'] {
  const translate = getTranslator(language);
  const links = Object.entries(PATH_BY_PAGE_NAME)
    .filter(([pageName]) => pageName !== currentPageName)
    .map(([pageName, path]) => ({
      label: translate(`${pageName}.title`),
      url: `${path}?language=${language}`,
    }));
  return renderLinks({ links });
}

export function createLegalPage(
  pageName: keyof typeof SECTION_KEYS_BY_PAGE_NAME,
  { language, contactEmail }: { language: Language; contactEmail: string },
): PageContent {
  const translate = getTranslator(language);
  const title = translate(`${pageName}.title`);
  const intro = translate(`${pageName}.intro`);
  const sections = [...SECTION_KEYS_BY_PAGE_NAME[pageName], 'contact'].map((sectionKey) => ({
    title: translate(`${pageName}.${sectionKey}.title`),
    paragraphs: translate(`${pageName}.${sectionKey}.text`, { contactEmail }).split('\n'),
  }));
  const links = renderLegalLinks(pageName, language);
  const body = renderDocument({ title, intro, sections, links });
  return { language, title, description: intro, body };
}
