import {SEND_ITEMS, type SendItem} from '@bidfinder/core/api/facts';

/** The words that solicitations use for each thing. */
const ITEMS: Record<SendItem, string> = {
  price: String.raw`pric(?<!non-pric|\/pric)(?:e|ing) (?:proposal|schedule|sheet|breakdown|volume|template|form|documentation|worksheet)|(?:bid|clin) schedule|schedule of (?:items|prices)|cost (?:breakdown|proposal)`,
  technical: String.raw`technical (?:proposal|approach|volume|narrative|description|quot(?:e|ation)|submi(?:ssion|ttal)|capabilit(?:y|ies)|plan|response|solution|information|package)s?|(?:work|management) (?:plan|approach)|plan of action|technical(?<=(?:volume|vol\.?|factor|tab|part) \w{1,4}\W{1,4}technical)|technical (?:documentation|acceptability narrative)|(?:method|means) of (?:accomplishing|performing)|describe how|(?:description|explanation|narrative) of how|(?:enough|sufficient) (?:detail|information|documentation) (?:to|that) (?:show|demonstrate|determine|evaluate|verify)|technical(?= and (?:price|cost)(?! standpoint))|technical(?<=(?:price|cost) and technical)(?=[.,]| parts?| volumes?)|(?:project|execution|staffing|phasing) plan|methodology|non-(?:cost\/)?price (?:factors )?proposal|technical(?=\/| acceptability| responses| documents| factor)|narrative (?:detailing|describing|addressing|explaining|demonstrating)|demonstrates? (?:the |its |their )?(?:ability|capability) to (?:meet|perform)|salient characteristics(?= matching)`,
  past_performance: String.raw`past[ -]performance|(?:relevant|corporate|project|past|prior|previous|specialized|similar) (?:\w+ )?experience|(?:\d\)?|three|two|five|of|customer|client|project) references|(?:similar|relevant|comparable|recent|past|previous|prior|completed) (?:projects|contracts|jobs)|experience (?:questionnaire|form|worksheet|record|narrative)|references? (?:list|form|sheet)s?|ppqs?\b|(?:projects|contracts) (?:of |that are )?similar`,
  schedule: String.raw`(?:project|construction|progress|work|baseline|proposed|preliminary|milestone|performance|cpm|delivery|detailed) (?:schedule|time ?line)|schedule (?:narrative|of work)|gantt|how (?:soon|long|quickly)|(?:number of|calendar) days to (?:complete|deliver)|(?:earliest|proposed|estimated) start date|time (?:needed |required )?to (?:complete|deliver)|lead[ -]?times?|(?:estimated|proposed) (?:delivery|completion) (?:date|time)|(?:schedule|timeline)(?<=(?:, (?:and )?|(?:factor|tab) (?:\d\S{0,2}|[ivx]{1,4}|[a-h])\W{1,4})\w+)(?! of)|delivery time(?:frame)?`,
  bid_guarantee: String.raw`(?:bid|offer) (?:bond|guarantee)(?! provision| clause)`,
  subcontracting_limit: String.raw`limitations? (?:on|of) sub-?contracting|852\.219[-–]7[5-8](?= cert)`,
  safety_record: String.raw`experience modif\w+ (?:rat\w+|factor)|\bemr\b|osha (?:form )?300|\bdart\b(?= rate|\))|safety(?<=factor (?:\d\S{0,2}|[ivx]{1,4}|[a-h])\W{1,4}safety)|safety (?:and (?:environmental|health) (?:record|history|eval\w+)|narrative|questionnaire|record|history|performance)`,
  licence: String.raw`licen(?<!(?:driver['’?]?s?['’]?|driver s|software) licen)[sc](?:es?|ure|ing)\b(?! (?:plate|tag|agreement|fee|key|rights))|said permits|licensed(?<=(?:proof|evidence|documentation) [^.]{0,40})`,
  key_personnel: String.raw`r[eé]sum[eé]s?\b(?! work| operations)|key personnel`,
  bonding_letter: String.raw`bonding (?:capacity|capability|letter)|letter from (?:a|your|the|their|its) (?:surety|bonding)`,
  insurance: String.raw`(?:certificate|proof|evidence) of (?:\w+ )?insurance`,
  representations: String.raw`rep(?:resentation)?s (?:and|&) cert(?:ification)?s`,
  product_data: String.raw`(?:product data|spec(?:ification)?|cut|technical data) sheets?|(?:product|descriptive|manufacturer\S{0,2}) literature|brochures?(?<!approval brochures?)|product data\b`,
  capability_statement: String.raw`capabilit(?:y|ies) statements?|statement of capabilit(?:y|ies)`,
};
export const ANY_ITEM = new RegExp(String.raw`\b(?:${Object.values(ITEMS).join('|')})`, 'gi');
export const EACH_ITEM = SEND_ITEMS.map(item => new RegExp(ITEMS[item], 'iy'));
