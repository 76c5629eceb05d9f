import {SEND_ITEMS, type SendItem} from '@bidfinder/core/api/facts';

/** The words that solicitations use for each thing. */
const ITEMS: Record<SendItem, string> = {
  price: String.raw`pric(?<!non-pric|\/pric)(?:e|ing) (?:proposal|schedule|sheet|breakdown|volume|template|form|documentation|worksheet)|(?:bid|clin) schedule|schedule of (?:items|prices)|cost (?:breakdown|proposal)`,
  technical: String.raw`technical (?:proposal|approach|volume|narrative|description|quot(?:e|ation)|submi(?:ssion|ttal)|capabilit(?:y|ies)|plan|response|solution|information|package)s?|(?:work|management) (?:plan|approach)|plan of action|technical(?<=(?:volume|vol\.?|factor|tab|part) \w{1,4}\W{1,4}technical)|technical (?:documentation|acceptability narrative)|(?:method|means) of (?:accomplishing|performing)|describe how|(?:description|explanation|narrative) of how|(?:enough|sufficient) (?:detail|information|documentation) (?:to|that) (?:show|demonstrate|determine|evaluate|verify)|technical(?= and (?:price|cost)(?! standpoint| perspective))|technical(?<=(?:price|cost) and technical)(?=[.,]| parts?| volumes?)|(?:project|execution|staffing|phasing) plan|methodology|non-(?:cost\/)?price (?:factors )?proposal|technical(?=\/| acceptability| responses| documents| factor)|narrative (?:detailing|describing|addressing|explaining|demonstrating)|demonstrates? (?:the |its |their )?(?:ability|capability) to (?:meet|perform)|salient characteristics(?= matching)`,
  past_performance: String.raw`past[ -]performance|(?:relevant|corporate|project|past|prior|previous|specialized|similar) (?:\w+ )?experience|(?:\d\)?|three|two|five|of|customer|client|project) references|(?:similar|relevant|comparable|recent|past|previous|prior|completed) (?:projects|contracts|jobs)|experience (?:questionnaire|form|worksheet|record|narrative)|references? (?:list|form|sheet)s?|ppqs?\b|(?:projects|contracts) (?:of |that are )?similar`,
  schedule: String.raw`(?:project|construction|progress|work|baseline|proposed|preliminary|milestone|performance|cpm|delivery|detailed) (?:schedule|time ?line)|schedule (?:narrative|of work)|gantt|bar chart|(?:number of|how many) (?:\w+ )?days (?:\w+ )?to (?:finish|complete|deliver)|(?:delivery )?leadtime|how (?:soon|long|quickly)|(?:number of|calendar) days to (?:complete|deliver)|(?:earliest|proposed|estimated) start date|time (?:needed |required )?to (?:complete|deliver)|lead[ -]?times?|(?:estimated|proposed) (?:delivery|completion) (?:date|time)|(?:schedule|timeline)(?<=(?:, (?:and )?|(?:factor|tab) (?:\d\S{0,2}|[ivx]{1,4}|[a-h])\W{1,4})\w+)(?! of)|delivery time(?:frame)?`,
  bid_guarantee: String.raw`(?:bid|offer) (?:bond|guarantee)(?! provision| clause)`,
  subcontracting_limit: String.raw`limitations? (?:on|of) sub-?contracting|852\.219[-–]7[5-8]`,
  safety_record: String.raw`experience modif\w+ (?:rat\w+|factor)|\bemr\b|osha (?:form )?300|osha (?:violation|citation)s?|(?:total )?recordable (?:case|incident|injury) rate|\btrir\b|contractor evaluation form|\bdart\b(?= rate|\))|safety(?<=factor (?:\d\S{0,2}|[ivx]{1,4}|[a-h])\W{1,4}safety)|safety (?:and (?:environmental|health) (?:record|history|eval\w+)|narrative|questionnaire|record|history|performance)`,
  licence: String.raw`licen(?<!(?:driver['’?]?s?['’]?|driver s|software) licen)[sc](?:es?|ure|ing)\b(?! (?:plate|tag|agreement|fee|key|rights))|said permits|licensed(?<=(?:proof|evidence|documentation) [^.]{0,40})`,
  key_personnel: String.raw`r[eé]sum[eé]s?\b(?! work| operations)|key personnel`,
  bonding_letter: String.raw`bonding (?:capacity|capability|letter)|letter from (?:a|your|the|their|its) (?:surety|bonding)`,
  insurance: String.raw`(?:certificate|proof|evidence) of (?:\w+ )?insurance`,
  representations: String.raw`rep(?:resentation)?s (?:and|&) cert(?:ification)?s`,
  product_data: String.raw`(?:product data|spec(?:ification)?|cut|technical data) sheets?|(?:product|descriptive|manufacturer\S{0,2}) literature|brochures?(?<!approval brochures?)|product data\b`,
  capability_statement: String.raw`capabilit(?:y|ies) statements?|statement of capabilit(?:y|ies)`,
};
/** Everyday words, which name a thing only where an offeror is plainly told to send them. */
const LOOSE_ITEMS: [SendItem, string][] = [
  [
    'technical',
    String.raw`technical(?<!from an? (?:\w+ (?:or \w+ )?and )?technical)(?=[,.;]| \(| and | \d|$)|(?:written|brief|detailed) narrative|(?:its|their|your|proposed) (?:approach|methods?|solution)|understanding of the|(?:detailed|written|proposed) scope of work|(?:documentation|information|evidence|literature) (?:\w+ ){1,2}(?:the|their|its|your) (?:\w+ ){1,3}meets?\b`,
  ],
  [
    'past_performance',
    String.raw`references(?! (?:to|in|the)\b)|experience(?! modif)|examples? of (?:\w+ ){0,3}(?:similar|previous|past|prior)|(?:\d\)?|two|three|four|five) (?:\w+ ){0,2}(?:projects|jobs)\b`,
  ],
  [
    'schedule',
    String.raw`(?:an?|your|their|its) (?:schedule(?! of (?!work))|time ?line)\b|(?:delivery|completion) dates?(?<!required \w+ \w+)|(?:expected|estimated|proposed) duration`,
  ],
];
const anyOf = (words: string[]): RegExp => new RegExp(String.raw`\b(?:${words.join('|')})`, 'gi');

export const LOOSE_NAMES = LOOSE_ITEMS.map(([item]) => item);
export const ANY_LOOSE_ITEM = anyOf(LOOSE_ITEMS.map(([, words]) => words));
export const EACH_LOOSE_ITEM = LOOSE_ITEMS.map(([, words]) => new RegExp(words, 'iy'));
export const ANY_ITEM = anyOf(Object.values(ITEMS));
export const EACH_ITEM = SEND_ITEMS.map(item => new RegExp(ITEMS[item], 'iy'));
