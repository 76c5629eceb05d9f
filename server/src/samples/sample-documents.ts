import type {PDFDocument} from 'pdf-lib';
import {dayOfFileUrl, FILE_NAMES, filesOf, fileUrl} from './sample-files';
import {sampleJobs} from './sample-jobs';
import {
  amendmentPages,
  scopePages,
  solicitationPages,
  wagePages,
  type SamplePage,
} from './sample-pages';

const PAGES = {
  solicitation: solicitationPages,
  scope: scopePages,
  wages: wagePages,
  amendment: amendmentPages,
};

const LETTER: [number, number] = [612, 792];
const MARGIN = 72;
const TEXT_WIDTH = LETTER[0] - 2 * MARGIN;

async function typeset(pdf: PDFDocument, pages: SamplePage[]): Promise<void> {
  const {breakTextIntoLines} = await import('pdf-lib');
  const body = await pdf.embedFont('Times-Roman');
  const bold = await pdf.embedFont('Helvetica-Bold');
  for (const [index, sections] of pages.entries()) {
    const page = pdf.addPage(LETTER);
    let y = LETTER[1] - MARGIN / 2;
    const write = (text: string, font = body, size = 12): void => {
      const widthOf = (line: string): number => font.widthOfTextAtSize(line, size);
      for (const line of breakTextIntoLines(text, [' '], TEXT_WIDTH, widthOf)) {
        y -= size * 1.35;
        page.drawText(line, {x: MARGIN, y, font, size});
      }
      y -= 6;
    };
    write('SAMPLE: an invented document, not a real solicitation.', bold, 9);
    for (const [heading, ...paragraphs] of sections) {
      y -= 12;
      write(heading, bold, 13);
      paragraphs.filter(Boolean).forEach(paragraph => write(paragraph));
    }
    y = MARGIN;
    write(`Page ${index + 1} of ${pages.length}`, body, 9);
  }
}

/** The word SAMPLE as pen strokes, since a scan holds no text. */
const SAMPLE_STROKES =
  'M20 0H0V15H20V30H0 M30 30V0H50V30M30 15H50 M60 30V0L70 15L80 0V30 M90 30V0H110V15H90 M120 0V30H140 M170 0H150V30H170M150 15H165';
const PLAN_STROKES =
  'M0 70H468V400H0Z M0 235H468 M234 70V400 M70 120h90v60h-90Z M310 290h90v60h-90Z M0 430H468 M0 422v16 M468 422v16';

function drawScan(pdf: PDFDocument): void {
  const corner = {x: MARGIN, y: LETTER[1] - MARGIN, borderWidth: 2};
  pdf.addPage(LETTER).drawSvgPath(`${SAMPLE_STROKES} ${PLAN_STROKES}`, corner);
}

/** The invented PDF behind a `sample:` URL, or null where there is none. */
export async function sampleDocument(
  url: string,
  now: Date,
): Promise<{name: string; bytes: Uint8Array} | null> {
  const day = dayOfFileUrl(url);
  const file = (day ? sampleJobs(day) : [])
    .flatMap(job => filesOf(job, {amended: Boolean(job.amendment)}).map(kind => ({job, kind})))
    .find(({job, kind}) => fileUrl(job, kind) === url);
  if (!file || file.kind === 'missing') {
    return null;
  }
  const {PDFDocument} = await import('pdf-lib');
  const pdf = await PDFDocument.create({updateMetadata: false});
  pdf.setTitle(`Sample: ${file.job.title}`);
  pdf.setCreationDate(now);
  if (file.kind === 'scanned') {
    drawScan(pdf);
  } else {
    await typeset(pdf, PAGES[file.kind](file.job));
  }
  return {name: FILE_NAMES[file.kind], bytes: await pdf.save()};
}
