import type { ErrorCode, Language } from '@windrow/domain';

import { englishTexts, type PageTexts } from './texts/en';
import { turkishTexts } from './texts/tr';

export const PRIVACY_PAGE_PATH = '/privacy';
export const DELETION_PAGE_PATH = '/account-deletion';

const TEXTS: Record<Language, PageTexts> = { en: englishTexts, tr: turkishTexts };

const STYLESHEET = `
  :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; }
  body { max-width: 40rem; margin: 0 auto; padding: 0.5rem 1.25rem 2rem;
    background: #f8fafc; color: #0f172a; }
  @media (prefers-color-scheme: dark) { body { background: #0e1512; color: #eaf0ec; } }
  h1, h2 { font-family: Georgia, serif; line-height: 1.2; }
  h2 { font-size: 1.2rem; margin: 1.75rem 0 0; }
  nav { display: flex; flex-wrap: wrap; align-items: center; column-gap: 1.25rem; }
  nav strong { margin-right: auto; }
  nav a { padding: 0.7rem 0; color: inherit; }
  label { display: block; margin: 1rem 0; font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; padding: 0.5rem 0.75rem;
    border: 1px solid GrayText; border-radius: 10px; font: inherit; }
  button { margin: 0.5rem 0 1rem; border: 0; background: #b3261e; color: #fff; font-weight: 600; }
  [role='alert'] { padding: 0.75rem; border: 2px solid #d5453c; border-radius: 10px; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderSections(sections: PageTexts['privacy']['sections']): string {
  return sections
    .flatMap(({ heading, paragraphs }) => [
      `<h2>${heading}</h2>`,
      ...paragraphs.map((paragraph) => `<p>${paragraph}</p>`),
    ])
    .join('\n');
}

// Links are relative, so that they work under a reverse proxy's path prefix.
function renderPage(language: Language, title: string, content: string): string {
  const { privacy, deletion } = TEXTS[language];
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Windrow</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <nav>
    <strong>Windrow</strong>
    <a href="?lang=en" lang="en">English</a>
    <a href="?lang=tr" lang="tr">Türkçe</a>
  </nav>
  <main><h1>${title}</h1>${content}</main>
  <nav>
    <a href=".${PRIVACY_PAGE_PATH}?lang=${language}">${privacy.title}</a>
    <a href=".${DELETION_PAGE_PATH}?lang=${language}">${deletion.title}</a>
  </nav>
</body>
</html>`;
}

export function renderPrivacyPage(language: Language): string {
  const { title, sections } = TEXTS[language].privacy;
  return renderPage(language, title, renderSections(sections));
}

export function renderDeletionPage(
  language: Language,
  failure?: { errorCode: ErrorCode; email: string },
): string {
  const texts = TEXTS[language].deletion;
  const errorMessages: Partial<Record<ErrorCode, string>> = texts.errors;
  const errorMessage = failure && (errorMessages[failure.errorCode] ?? texts.errors.internal_error);
  const content = `
    ${errorMessage ? `<p role="alert">${errorMessage}</p>` : ''}
    ${renderSections(texts.sections)}
    <form method="post" action="?lang=${language}">
      <label>${texts.emailLabel}
        <input name="email" type="email" autocomplete="username" required
          value="${escapeHtml(failure?.email ?? '')}">
      </label>
      <label>${texts.passwordLabel}
        <input name="password" type="password" autocomplete="current-password" required>
      </label>
      <button>${texts.submitLabel}</button>
    </form>`;
  return renderPage(language, texts.title, content);
}

export function renderAccountDeletedPage(language: Language): string {
  const { title, message } = TEXTS[language].accountDeleted;
  return renderPage(language, title, `<p>${message}</p>`);
}
