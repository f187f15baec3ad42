import {
  SIGN_IN_CODE_TTL_MINUTES,
  type ErrorCode,
  type Language,
  type PublicUser,
} from '@wayfinch/common';
import { getTranslator, type Translator } from '../locales/getTranslator.ts';
import { renderLegalLinks } from './legalPages.ts';
import { createMessagePage } from './messagePage.ts';
import { loadTemplate, type PageContent } from './sendPage.ts';

/** The errors that have their own message under `accountDeletion.errors`. */
const DESCRIBED_ERROR_CODES: ErrorCode[] = [
  'INVALID_REQUEST',
  'INVALID_SIGN_IN_CODE',
  'SIGN_IN_LIMIT_REACHED',
  'MAIL_UNAVAILABLE',
];

interface FormState {
  language: Language;
  email: string;
  errorCode?: ErrorCode;
}

const renderEmailForm = loadTemplate<Record<string, unknown>>('deletionEmailForm');
const renderCodeForm = loadTemplate<Record<string, unknown>>('deletionCodeForm');

function describeError(translate: Translator, errorCode: ErrorCode | undefined): string | null {
  if (!errorCode) return null;
  const key = DESCRIBED_ERROR_CODES.includes(errorCode) ? errorCode : 'unknown';
  return translate(`accountDeletion.errors.${key}`);
}

export function createEmailFormPage({ language, email, errorCode }: FormState): PageContent {
  const translate = getTranslator(language);
  const title = translate('accountDeletion.title');
  const intro = translate('accountDeletion.intro');
  const body = renderEmailForm({
    language,
    title,
    intro,
    email,
    error: describeError(translate, errorCode),
    emailLabel: translate('accountDeletion.emailForm.label'),
    submitLabel: translate('accountDeletion.emailForm.submit'),
    sections: ['deleted', 'kept', 'inApp'].map((sectionKey) => ({
      title: translate(`accountDeletion.${sectionKey}.title`),
      text: translate(`accountDeletion.${sectionKey}.text`),
    })),
    links: renderLegalLinks('accountDeletion', language),
  });
  return { language, title, description: intro, body };
}

export function createCodeFormPage({ language, email, errorCode }: FormState): PageContent {
  const translate = getTranslator(language);
  const title = translate('accountDeletion.codeForm.title');
  const intro = translate('accountDeletion.codeForm.intro', {
    email,
    minutes: SIGN_IN_CODE_TTL_MINUTES,
  });
  const body = renderCodeForm({
    language,
    title,
    intro,
    email,
    error: describeError(translate, errorCode),
    codeLabel: translate('accountDeletion.codeForm.label'),
    warning: translate('accountDeletion.codeForm.warning'),
    submitLabel: translate('accountDeletion.codeForm.submit'),
    resendLabel: translate('accountDeletion.codeForm.resend'),
  });
  return { language, title, description: intro, body };
}

export function createResultPage(
  { language, email }: FormState,
  deletedUser: PublicUser | undefined,
): PageContent {
  const translate = getTranslator(language);
  const resultKey = deletedUser ? 'success' : 'noAccount';
  const name = deletedUser?.displayName || email;
  const title = translate(`accountDeletion.${resultKey}.title`);
  const message = translate(`accountDeletion.${resultKey}.message`, { name, email });
  return createMessagePage(language, title, message);
}
