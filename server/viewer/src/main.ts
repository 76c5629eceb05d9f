import type {ViewedDocument} from '@bidfinder/core/api/documents';
import {describeMatch} from '@bidfinder/core/passages';
import {showText} from './text-view';
import type {Stage, View} from './view';
import './viewer.css';

const ZOOM_STEP = 1.3;

const element = <T extends HTMLElement>(id: string): T => document.getElementById(id) as T;
const query = element<HTMLInputElement>('query');
const pageField = element<HTMLInputElement>('page');
const scroller = element<HTMLDivElement>('scroller');

const stage: Stage = {
  scroller,
  pages: element('pages'),
  onPage(page) {
    pageField.value = pageField.defaultValue = String(page);
  },
  onMatch(index, count) {
    element('matches').textContent = query.value.trim() && describeMatch(index, count);
  },
};

async function openDocument(): Promise<View> {
  const id = new URLSearchParams(location.search).get('document') ?? '';
  const path = `../documents/${encodeURIComponent(id)}`;
  const reply = await fetch(path);
  if (!reply.ok) {
    throw new Error(`The server answered ${reply.status}`);
  }
  const {name, pages} = (await reply.json()) as ViewedDocument;
  document.title = name;
  return pages
    ? showText(pages, stage)
    : (await import('./pdf-view')).showPdf(`${path}/file`, stage);
}

function connectToolbar(view: View): void {
  const onClick = (id: string, action: () => void): void =>
    element(id).addEventListener('click', action);
  query.addEventListener('input', () => {
    element('matches').textContent = '';
    view.find(query.value);
  });
  query.addEventListener('keydown', ({key, shiftKey}) => {
    if (key === 'Enter') {
      view.find(query.value, shiftKey ? -1 : 1);
    }
  });
  onClick('previous', () => view.find(query.value, -1));
  onClick('next', () => view.find(query.value, 1));
  onClick('zoom-in', () => view.zoom(ZOOM_STEP));
  onClick('zoom-out', () => view.zoom(1 / ZOOM_STEP));
  pageField.addEventListener('focus', () => pageField.select());
  pageField.addEventListener('change', () => {
    const page = pageWithin(view, pageField.value);
    // A page that does not exist leaves the number as it was.
    pageField.value = pageField.defaultValue;
    if (page !== null) {
      view.goToPage(page);
    }
  });
  stage.onPage(1);
  element('page-count').textContent = `of ${view.pageCount}`;
  element('paging').hidden = view.pageCount < 2;
  element('zoom').hidden = false;
}

function pageWithin({pageCount}: View, text: string | null): number | null {
  const page = Number(text);
  return Number.isInteger(page) && page >= 1 && page <= pageCount ? page : null;
}

/** The fragment names the passage, so that the app can move to another without a reload. */
function followFragment(view: View): void {
  let followed = '';
  function follow(): void {
    // A hidden pane cannot scroll, so the passage waits until it is shown.
    if (location.hash !== followed && scroller.clientHeight > 0) {
      followed = location.hash;
      const fragment = new URLSearchParams(followed.slice(1));
      if (query.value) {
        query.value = '';
        view.find('');
      }
      view.showPassage({
        page: pageWithin(view, fragment.get('page')),
        quote: fragment.get('quote') ?? '',
      });
    }
  }
  window.addEventListener('hashchange', follow);
  new ResizeObserver(follow).observe(scroller);
}

element('retry').addEventListener('click', () => location.reload());
openDocument().then(
  view => {
    connectToolbar(view);
    followFragment(view);
    element('status').hidden = true;
  },
  () => {
    element('status-text').textContent =
      'This document could not be opened. Check your connection.';
    element('retry').hidden = false;
  },
);
