export const URL_PLACEHOLDER_NAMES = [
  'destination',
  'district',
  'checkIn',
  'checkOut',
  'guests',
] as const;

type UrlPlaceholderValues = Record<(typeof URL_PLACEHOLDER_NAMES)[number], string>;

/** Replaces each `{name}` with its encoded value, and drops query parameters that end up empty. */
export function fillUrlTemplate(urlTemplate: string, values: UrlPlaceholderValues): string {
  let filledTemplate = urlTemplate;
  for (const name of URL_PLACEHOLDER_NAMES) {
    filledTemplate = filledTemplate.replaceAll(`{${name}}`, encodeURIComponent(values[name]));
  }

  const url = new URL(filledTemplate);
  url.search = new URLSearchParams([...url.searchParams].filter(([, value]) => value)).toString();
  return url.href;
}
