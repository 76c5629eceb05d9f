// Draws a checklist on one page. It comes in the address's fragment, so no server sees it.
import type {ChecklistSheet} from '@bidfinder/core/checklist/sheet';

/** What both Letter and A4 leave inside their margins, with some to spare. */
const PAGE = {width: '7.2in', heightPx: 9.6 * 96};
const LARGEST_PT = 10.5;
const SMALLEST_PT = 6;

function element(tag: string, ...children: (Node | string)[]): HTMLElement {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

function draw({title, about, sections, notes}: ChecklistSheet): HTMLElement[] {
  const box = (checked: boolean): HTMLElement =>
    Object.assign(element('input'), {type: 'checkbox', checked});
  document.title = title;
  return [
    element('h1', title),
    element('p', about),
    ...sections.flatMap(section => [
      element('h2', section.title),
      ...(section.note ? [element('p', section.note)] : []),
      ...section.steps.map(({done, label, detail}) =>
        element('label', box(done), element('span', element('b', `${label}. `), detail)),
      ),
    ]),
    element('footer', ...notes.map(note => element('p', note))),
  ];
}

/** Finds the largest type at which the sheet fits one page, for printing only. */
function fitToPage(sheet: HTMLElement): void {
  let size = LARGEST_PT;
  sheet.style.cssText = `width: ${PAGE.width}; font-size: ${size}pt`;
  while (sheet.offsetHeight > PAGE.heightPx && size > SMALLEST_PT) {
    size -= 0.25;
    sheet.style.fontSize = `${size}pt`;
  }
  sheet.style.cssText = `--size-to-fit: ${size}pt`;
}

const article = document.querySelector('article')!;
try {
  const sheet: ChecklistSheet = location.hash
    ? JSON.parse(decodeURIComponent(location.hash.slice(1)))
    : history.state;
  // Out of the address, which a printed page would repeat at its foot.
  history.replaceState(sheet, '', location.pathname);
  article.append(...draw(sheet));
  fitToPage(article);
} catch {
  article.replaceChildren(element('p', 'Open a checklist in the app, and tap Print.'));
}
document.querySelector('button')!.addEventListener('click', () => print());
