import type {DocumentText} from '@bidfinder/core/api/documents';
import {findPassage, findWords, type Span} from '@bidfinder/core/documents/passages';
import {createSheet} from './text-sheet';
import {reveal, type Place, type Stage, type View} from './view';

const SMALLEST_TYPE_REM = 0.6;
const LARGEST_TYPE_REM = 2.5;

/** A document as text that wraps to the screen, and a workbook as tables. */
export function showText({pages: texts, sheets: names}: DocumentText, stage: Stage): View {
  const {scroller, pages, onPage, onMatch, onPlace} = stage;
  const sheets = texts.map((text, index) => createSheet(text, names?.[index] ?? null));
  let marks: HTMLElement[][] = [];
  let current = 0;
  let place: Place = {page: 1, share: 0, zoom: 1};
  /** Where the window was when the place was last noted or gone to. */
  let settled = {width: scroller.clientWidth, top: 0};

  function mark(className: string, spansIn: (text: string, index: number) => Span[]): void {
    marks = sheets.flatMap((sheet, index) => sheet.mark(className, spansIn(sheet.text, index)));
  }

  const show = (shown: HTMLElement): void => reveal(scroller, shown.closest('section')!, shown);
  const goToPage = (page: number): void => reveal(scroller, sheets[page - 1]!.element);
  const pageAt = (top: number): number =>
    Math.max(sheets.filter(({element}) => element.offsetTop <= top).length, 1);

  /** The place is a letter of the text, which stays at the top however the lines wrap. */
  function goTo(wanted: Place): void {
    place = {...wanted, zoom: Math.min(Math.max(wanted.zoom, SMALLEST_TYPE_REM), LARGEST_TYPE_REM)};
    pages.style.fontSize = `${place.zoom}rem`;
    const top = sheets[place.page - 1]?.heightOf(place.share) ?? 0;
    scroller.scrollTop += top - scroller.getBoundingClientRect().top;
    settled = {width: scroller.clientWidth, top: scroller.scrollTop};
    onPlace(place);
  }

  function notePlace(): void {
    const {scrollTop, clientWidth, clientHeight} = scroller;
    onPage(pageAt(scrollTop + clientHeight / 2));
    // A new width scrolls too, before the observer below has put the place back.
    if (clientWidth === settled.width && scrollTop !== settled.top) {
      const page = pageAt(scrollTop + 1);
      const share = sheets[page - 1]!.shareAt(scroller.getBoundingClientRect().top);
      place = {...place, page, share};
      settled = {width: clientWidth, top: scrollTop};
      onPlace(place);
    }
  }

  pages.className = 'text-pages';
  pages.append(...sheets.map(({element}) => element));
  scroller.addEventListener('scroll', notePlace);
  new ResizeObserver(() => scroller.clientWidth !== settled.width && goTo(place)).observe(scroller);

  return {
    pageCount: sheets.length,
    goToPage,
    goTo,
    showPassage({page, quote}) {
      mark('passage', (text, index) => {
        const span = index + 1 === (page ?? 1) && findPassage(text, quote);
        return span ? [span] : [];
      });
      if (marks[0]?.[0]) {
        show(marks[0][0]);
      } else if (page) {
        goToPage(page);
      }
      notePlace();
    },
    find(query, step) {
      marks[current]?.forEach(piece => piece.classList.remove('selected'));
      if (step) {
        current = (current + step + marks.length) % marks.length;
      } else {
        mark('match', text => findWords(text, query));
        current = 0;
      }
      const match = marks[current] ?? [];
      match.forEach(piece => piece.classList.add('selected'));
      if (match[0]) {
        show(match[0]);
      }
      onMatch(current, marks.length);
    },
    zoom: factor => goTo({...place, zoom: place.zoom * factor}),
  };
}
