import { type Html, html } from '@/domain/reports/html';

export function renderEmptySection(title: string, message: string): Html {
  return html`<section>
    <h2>${title}</h2>
    <p>${message}</p>
  </section>`;
}
