import type {DocumentText, ViewedDocument} from '@bidfinder/core/api/documents';
import {describeMatch} from '@bidfinder/core/documents/passages';
import {onPinch} from './pinch';
import {showText} from './text-view';
import type {Stage, View} from './view';
import './viewer.css';

const ZOOM_STEP = 1.3;
const LARGE_TYPE_PX = 24;
const PREFERS_TEXT = 'viewer-prefers-text';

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

async function fetchJson<Reply>(path: string): Promise<Reply> {
  const reply = await fetch(path);
  if (!reply.ok) {
    throw new Error(`The server answered ${reply.status}`);
  }
  return reply.json();
}

/** A printed page is small on a phone, so a PDF can also be read as text that fits the screen. */
function offerOtherForm(asText: boolean): void {
  const button = element('form');
  button.textContent = asText ? 'Original' : 'Text only';
  button.hidden = false;
  button.addEventListener('click', () => {
    const place = new URLSearchParams(location.hash.slice(1));
    if (place.get('page') !== pageField.defaultValue) {
      history.replaceState(null, '', `#page=${pageField.defaultValue}`);
    }
    sessionStorage.setItem(PREFERS_TEXT, String(!asText));
    location.reload();
  });
}

/** Someone who has set large type gets text that follows it, until they choose otherwise. */
function prefersText(): boolean {
  const chosen = sessionStorage.getItem(PREFERS_TEXT);
  return chosen
    ? chosen === 'true'
    : parseFloat(getComputedStyle(document.documentElement).fontSize) >= LARGE_TYPE_PX;
}

async function openDocument(): Promise<View> {
  const asked = new URLSearchParams(location.search);
  const given = (name: string): string => encodeURIComponent(asked.get(name) ?? '');
  const pathOf = (part: string): string =>
    `../documents/${given('document')}${part}?key=${given('key')}`;
  const {name, isPdf, hasText} = await fetchJson<ViewedDocument>(pathOf(''));
  const asText = hasText && (!isPdf || prefersText());
  document.title = name;
  if (isPdf && hasText) {
    offerOtherForm(asText);
  }
  return asText
    ? showText((await fetchJson<DocumentText>(pathOf('/text'))).pages, stage)
    : (await import('./pdf-view')).showPdf(pathOf('/file'), stage);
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
  // The buttons keep the start of the lines in sight.
  const zoomBy = (factor: number): void => view.zoom(factor, {x: 0, y: innerHeight / 3});
  onClick('zoom-in', () => zoomBy(ZOOM_STEP));
  onClick('zoom-out', () => zoomBy(1 / ZOOM_STEP));
  onPinch(scroller, view.zoom);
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
