# Words of ordinary talk, and words that solicitations use everywhere. They help to rank passages,
# but a passage need not hold them to be the answer.
weak: >-
  able above across after against ahead allow almost alone along always amount answer anywhere apply
  area around ask asked assume available away back bad basically before behind best better between big
  bigger bother bring brought build building business buy call care carry case certain chance check
  close company consider contract contractor cost count couple cover covered crew current day
  detail different document down due during each early easy either end enough entire every everybody
  everyone everything exact expect extra fall far fast few figure find fine first fit follow full
  generally good government gov govt guess guy half hand handle happen hard help hire hit hold hope
  hurt idea important include info information inside instead involve issue item job last late later
  learn least leave left less list long lot made main make man matter maybe mention mind mine more
  most move name near necessary never new next nobody normal nothing number often ok okay old once
  other outfit outside over own part particular people per person pick piece place plan possible pretty
  probably problem project provide pull question read ready real reason regular require required
  requirement responsible rule run seem set shall shop short show since site small solicitation soon
  sort special specific specifically spell stand stay stick such suppose system take talk technician
  tech themselves three through till time told took top total try turn two type under understand unit
  until usual usually wait whatever whoever whole within without wonder work worker worry wrong year
  yes yourself ourselves bid quote offer proposal submit send supply furnish paperwork fill done

weakPhrases: turn in, hand in, send in

# Each has the stem of a word that means something else, so it matches only itself and its plural.
exact: >-
  bearing coping decking drawing elevator engine flashing footing generator housing laborer officer
  operator organization railing rating siding specification universal utility
