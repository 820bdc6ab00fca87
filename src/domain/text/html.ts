/** Markup that is safe to insert into a document. */
export interface Html {
  markup: string;
}

type HtmlValue = string | Html | Html[] | null;

function renderValue(value: HtmlValue): string {
  if (value === null) {
    return '';
  }
  if (typeof value === 'string') {
    return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return Array.isArray(value) ? value.map(renderValue).join('') : value.markup;
}

/** Template tag that escapes every interpolated string, so that user text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderValue(values[index] ?? null)).join(''),
  };
}
