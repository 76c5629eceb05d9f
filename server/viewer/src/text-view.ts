import {findQuote, findWords, splitAtSpans, type Span} from '@bidfinder/core/documents/passages';
import {reveal, type Stage, type View} from './view';

const SMALLEST_TYPE_REM = 0.6;
const LARGEST_TYPE_REM = 2.5;

/** A line break in the middle of a sentence, left by a page that was wider than the screen. */
const WRAPPED_LINE = /([a-z,;]) ?\n(?=[a-z]{2})/g;

/** A document as text that wraps to the screen. */
export function showText(stored: string[], {scroller, pages, onPage, onMatch}: Stage): View {
  const texts = stored.map(text => text.replace(WRAPPED_LINE, '$1 '));
  const sheets = texts.map(text =>
    Object.assign(document.createElement('section'), {textContent: text}),
  );
  let marks: HTMLElement[] = [];
  let current = 0;
  let typeRem = 1;

  function mark(className: string, spansIn: (text: string, index: number) => Span[]): void {
    sheets.forEach((sheet, index) => {
      const text = texts[index]!;
      const spans = spansIn(text, index);
      if (spans.length > 0 || sheet.childElementCount > 0) {
        sheet.replaceChildren(
          ...splitAtSpans(text, spans).map(piece =>
            piece.mark === null
              ? piece.text
              : Object.assign(document.createElement('mark'), {className, textContent: piece.text}),
          ),
        );
      }
    });
    marks = [...pages.querySelectorAll('mark')];
  }

  function goToPage(page: number): void {
    reveal(scroller, sheets[page - 1]!);
  }

  pages.className = 'text-pages';
  pages.append(...sheets);
  scroller.addEventListener('scroll', () => {
    const middle = scroller.scrollTop + scroller.clientHeight / 2;
    onPage(sheets.filter(sheet => sheet.offsetTop <= middle).length);
  });

  return {
    pageCount: sheets.length,
    goToPage,
    showPassage({page, quote}) {
      mark('passage', (text, index) => {
        const span = index + 1 === (page ?? 1) && findQuote(text, quote);
        return span ? [span] : [];
      });
      if (marks[0]) {
        reveal(scroller, marks[0].parentElement!, marks[0]);
      } else if (page) {
        goToPage(page);
      }
    },
    find(query, step) {
      marks[current]?.classList.remove('selected');
      if (step) {
        current = (current + step + marks.length) % marks.length;
      } else {
        mark('match', text => findWords(text, query));
        current = 0;
      }
      const match = marks[current];
      if (match) {
        match.classList.add('selected');
        reveal(scroller, match.parentElement!, match);
      }
      onMatch(current, marks.length);
    },
    zoom(factor) {
      const place = scroller.scrollTop / scroller.scrollHeight;
      typeRem = Math.min(Math.max(typeRem * factor, SMALLEST_TYPE_REM), LARGEST_TYPE_REM);
      pages.style.fontSize = `${typeRem}rem`;
      scroller.scrollTop = place * scroller.scrollHeight;
    },
  };
}
