# Words of ordinary talk, and words that solicitations use everywhere. They help to rank passages,
# but a passage need not hold them to be the answer.
weak: >-
  anyone anything anyway bunch chunk deal figure folks gonna gotta guys handled knock mid mine
  okay outright pop quick regular shoot somebody stuff supposed thing wanna wrap
  able above accept acceptable across actual add additional afraid after afterward against agree
  ahead allow almost alone along alright altogether always amount answer anyhow anytime anywhere
  apart appear apply approximately area around arrange arrive aside ask asked assume attach attend
  available avoid aware away awful back bad bare barely basically become before beforehand behind
  believe belong below beside besides best better between beyond bid big bigger biggest boss
  bother bottom bought bound brief bring brought build building bunch business busy buy call care
  carry case catch caught cause certain chance cheap cheaper check clear client close closer
  closest comfortable common company complete completely concern confirm confuse consider contain
  continue contract contractor convenient correct cost count couple cover covered crazy create
  crew curious current currently customer cut date day decent definitely depend describe detail
  different difficult direct directly discuss document done double doubt down drop due during each
  earlier earliest early easier easy eat effect eight either else elsewhere employee end enough
  enter entire especially essentially eventually every everybody everyone everything evidence
  exact example except exist existing expect extra fact fair fairly fall familiar far fast faster
  feel felt few fewer figure fill find fine finish firm first fit five folks follow force forever
  forget forgot forward found four free fresh front full furnish further future gave gear general
  generally given glad gone good gov government govt grab great greater group guess guy half hand
  handle handy hang happen happy hard hardly hate head hear held hello help hey hi higher highest
  himself hire hit hold home honest honestly hook hope hopefully however huge hurry hurt idea
  ideal ignore imagine immediately important include indicate info information initial inside
  install instead intend interested involve issue item itself job join jump kept kick knew known
  lack land large larger largest last late lately later latest lay learn least leave left less let
  level likely line list live locate located location long longer longest lose lost lot low lower
  luck lucky made main major make man matter maybe meant meet men mention mess middle mind mine
  minute miss moment month more morning most mostly move name near nearby nearest nearly necessary
  neither never new next nice nine nobody none nor normal note nothing nowhere number obvious
  obviously occur offer official often ok okay old once onto open order ordinary original other
  otherwise ought ourselves outfit outside over overall own owner paid paperwork part particular
  people per perform perhaps period person personally pick piece place plain plan plenty plus
  point poor possible pour practical prefer prepare present pretty previous prior probably problem
  project proof proper proposal prove provide pull push question quickly quite quote raise ran
  rather reach read ready real realistic realize reason reasonable receive recent recommend refer
  regular relate remain remember request require required requirement respond responsible rest
  result return rig rough roughly rule run rush sat satisfy save search second seem seen send
  sense sent separate serious set seven several shall shop short shot show simple simply since
  single site situation six skip slow small smaller smallest solicitation sometime sometimes
  somewhere soon sooner sorry sort sound speak special specific specifically specify spell spend
  spent split spot stand stay step stick stop straight strict stuck submit such suggest supply
  suppose switch system take taken talk team tech technician ten terms thank thanks themselves
  therefore third thought three through throughout throw thru tie tight till time tiny today
  together told tomorrow took top total totally touch tough toward towards treat tried trouble
  true truly try turn twice two type typical typically under understand unit unless until unusual
  upon useful usual usually various versus via vs wait walk watch week weird went whatever
  whenever wherever whoever whole whom whose willing win wish within without won wonder word work
  worker worry worse worst write written wrong wrote year yes yesterday yourself

weakPhrases: put in, turn in, hand in, send in, how recent, how old, how far back, tell them, what time, at least, at most, on me, on us, who pays

# Each has the stem of a word that means something else, so it matches only itself and its plural.
exact: >-
  gas margin spacing additive allowance bearing benefits commissioning containment controls coping customer dailies
  decking discussions drawing elevator engine evening extension flashing footing format
  furnishings generator housing imported itemize laborer landing leveling locates meeting mobile
  occupational officer opening operator organization permit plans pointing prints railing rating
  references response security siding specification teaming universal utility weighted

# Documents use these in another sense, so they are looked for only when a question holds them.
spoken: >-
  block break cap cell class done draw felt firm fix gate green gut high iso key kill led mix ok
  order paper pass pm scale seal share shots sub super tag train
