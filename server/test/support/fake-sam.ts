import {hash} from 'node:crypto';
import {extractBytes} from './extract';
import {serveOnLoopback} from './loopback';

export const FAKE_API_KEY = 'fake-sam-key-1234';

const TYPE_CODES = {
  Solicitation: 'o',
  'Combined Synopsis/Solicitation': 'k',
  Presolicitation: 'p',
  'Sources Sought': 'r',
  'Award Notice': 'a',
};
const PARAMETERS = 'api_key postedFrom postedTo rdlfrom rdlto limit offset ptype ncode'.split(' ');

/** What the search API would say of a row of the extract. */
export function apiRecord(row, resourceLinks = null) {
  const levels = [
    row['Department/Ind.Agency'],
    row['Sub-Tier'] ?? row['Department/Ind.Agency'],
    row.Office,
  ];
  return {
    noticeId: row.NoticeId,
    title: row.Title,
    solicitationNumber: row['Sol#'],
    fullParentPathName: levels.join('.'),
    fullParentPathCode: `047.4740.${row['AAC Code']}`,
    postedDate: row.PostedDate.slice(0, 10),
    type: row.Type,
    baseType: row.BaseType,
    typeOfSetAside: row.SetASideCode ?? null,
    responseDeadLine: row.ResponseDeadLine || null,
    naicsCode: row.NaicsCode || null,
    classificationCode: row.ClassificationCode,
    active: row.Active,
    pointOfContact: null,
    description: `https://api.sam.gov/prod/opportunities/v1/noticedesc?noticeid=${row.NoticeId}`,
    placeOfPerformance: {
      city: {name: row.PopCity},
      state: {code: row.PopState},
      zip: row.PopZip,
      country: {code: row.PopCountry},
    },
    uiLink: row.Link,
    resourceLinks,
  };
}

/** A handler that gives one fixed answer. */
export const answering =
  (status, body, headers = {}) =>
  (_request, response) =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));

const isoDay = text => text?.replace(/^(\d\d)\/(\d\d)\/(\d{4})$|.*/, '$3-$1-$2');

/**
 * Plays SAM.gov's extract and search API, as their reference and their clients describe them.
 * Set `extractFault` or `searchFault` to a request handler to have it answer instead.
 */
export async function startFakeSam(rows = []) {
  const sam = {
    extract: extractBytes(rows),
    lastModified: undefined,
    sendsEtag: true,
    extractFault: null,
    /** The status of each answer for the extract. */
    extractAnswers: [],
    records: [],
    offsetCounts: 'pages',
    ignoresFilters: false,
    searchFault: null,
    /** The query of each call. */
    searches: [],
    /** Every path that was asked for. */
    paths: new Set(),
    publish(newRows, lastModified?) {
      sam.extract = Buffer.isBuffer(newRows) ? newRows : extractBytes(newRows);
      sam.lastModified = lastModified && new Date(lastModified).toUTCString();
    },
  };

  function serveExtract(request, response) {
    const etag = `"${hash('md5', sam.extract)}"`;
    const unchanged = sam.sendsEtag
      ? request.headers['if-none-match'] === etag
      : sam.lastModified && request.headers['if-modified-since'] === sam.lastModified;
    response.statusCode = unchanged ? 304 : 200;
    if (sam.sendsEtag) {
      response.setHeader('etag', etag);
    }
    if (sam.lastModified) {
      response.setHeader('last-modified', sam.lastModified);
    }
    response.end(unchanged ? undefined : sam.extract);
  }

  function search(query) {
    const [from, to] = [isoDay(query.postedFrom), isoDay(query.postedTo)];
    const days = (Date.parse(to) - Date.parse(from)) / 86_400_000;
    const limit = Number(query.limit ?? 1);
    if (query.api_key !== FAKE_API_KEY) {
      return answering(403, {error: {code: 'API_KEY_INVALID'}});
    }
    // The real service ignores a misspelt parameter. Refusing it here makes a test notice.
    if (
      !(days >= 0 && days <= 364) ||
      limit > 1000 ||
      Object.keys(query).some(name => !PARAMETERS.includes(name))
    ) {
      return answering(400, 'Bad request');
    }
    const matches = sam.records.filter(
      record =>
        sam.ignoresFilters ||
        (record.postedDate >= from &&
          record.postedDate <= to &&
          (!query.ncode || record.naicsCode === query.ncode) &&
          (!query.rdlfrom || record.responseDeadLine >= isoDay(query.rdlfrom)) &&
          (!query.ptype || query.ptype.split(',').includes(TYPE_CODES[record.type]))),
    );
    const offset = Number(query.offset ?? 0);
    const start = {pages: offset * limit, records: offset, nothing: 0}[sam.offsetCounts];
    const opportunitiesData = matches.slice(start, start + limit);
    return answering(200, {
      totalRecords: matches.length,
      limit,
      offset,
      opportunitiesData,
      links: [],
    });
  }

  const server = await serveOnLoopback((request, response) => {
    const {pathname, searchParams} = new URL(request.url, server.url);
    sam.paths.add(pathname);
    if (pathname === '/search') {
      const query = Object.fromEntries(searchParams);
      sam.searches.push(query);
      (sam.searchFault ?? search(query))(request, response);
    } else {
      (sam.extractFault ?? serveExtract)(request, response);
      sam.extractAnswers.push(response.statusCode);
    }
  });
  const env = {SAM_EXTRACT_URL: `${server.url}/extract.csv`, SAM_API_URL: `${server.url}/search`};
  return Object.assign(sam, server, {env});
}
