// Not as described: the item differs from its listing, or is not the one that was ordered.

<described>: described | advertised | pictured | shown | listed | stated | depicted | specified
  | promised | claimed | represented | labeled | labelled | indicated | portrayed | marketed
<claims>: say | says | said | state+ | claim+ | show+ | promise+ | advertise+ | list+ | indicate+ | suggest+ | imply+
<listing-reference>: (<article> | their | its | whats | what (is | was))? (in the | on the)? (product | stock | online | listing)? <listing>
<attribute>: item | items | product | size | color | colour | model | version | scent | flavor | flavour
  | style | edition | part | type | one | thing | book | shade | quantity | order | design | pattern
<variant>: black | white | red | blue | green | pink | gray | grey | brown | navy | purple | yellow
  | beige | silver | gold | small | medium | large | xl | king | queen | twin | size #
<material>: leather | wood | cotton | silk | wool | linen | steel | stainless | metal | silver | gold
  | glass | ceramic | copper | brass | cashmere | bamboo | waterproof | organic

clear: not (at all | exactly | quite | even | really | work | perform | look)? as ~2 <described>
  example: The bag is not as described.
clear: not (at all | exactly | quite)? (what | the (one | <attribute> | same ~1) (that | as)?) (is | was | were | i | we | they)? (<described> | ordered | in the <listing>)
  example: This is not what I ordered.
clear: (nothing | not ~2 | not look ~2) like (<listing-reference> | (what | it) ~2 <described> | <described>)
  example: It looks nothing like the photo.
clear: <not> (match | matches | resemble | resembles | live up to) ~2 <listing-reference> | not the same (as | ~2 (as | in)) ~2 (<listing-reference> | <described>)
  example: The color doesn't match the listing.
clear: (different | differs | differ) ~2 (from | than | to) (~3 (<described> | ordered) | ~3 <listing>)
  example: It is a different shade than the one shown.
clear: (smaller | shorter | thinner | narrower | lighter | darker | less | fewer | slower | lower | duller | cheaper | weaker) ~3 than (~2 <described> | ~3 <listing>)
  example: Much smaller than advertised.
weak: (bigger | larger | longer | heavier | thicker | wider | brighter) ~2 than (~2 <described> | ~3 <listing>) | (looks | looked) ~2 (better | bigger | nicer | larger) (in the <listing> | online)
  example: It looked much nicer in the pictures.
clear: (false | falsely | misleading | deceptive | inaccurate | deceiving | incorrect | dishonest) ~1 (advertising | advertised | marketing | claim | claims | labeling | <listing>) | bait and switch | misrepresent+ | mislabeled | mislabelled
  example: This is false advertising.
clear: (<listing> | dimensions | measurements | size chart) ~3 <be> <adverbs>? (misleading | deceiving | deceptive | wrong | inaccurate | incorrect | false | a lie | not accurate | not correct)
  example: The description is misleading.
clear: <be> <adverbs>? misleading
  example: The name is a bit misleading.
weak: misleading | deceptive | deceiving | misled | mislead | (<listing> | seller) (lies | lied)
  example: Very misleading.
clear: (<listing> | label | box | package) ~1 <claims> *10 (but | however | yet | actually | in reality) ,? ~4 (not | only | <be> | got | received | came | measures | weighs)
  example: The listing says steel but it is plastic.
clear: (advertised | listed | described | sold | marketed | labeled | labelled | pictured | shown) (as | to | with | at) *11 (but | however | yet) ,? ~4 (not | only | <be> | got | received | came | measures)
  example: Advertised as waterproof, but it is not.
weak: (<claims> | supposed to be) ~2 (# | <material>) *7 (but | yet | actually | only) ,? ~3 (not | only | # | plastic | polyester | <be>)
  example: Says 20 inches, measures only 16.
weak: not ~4 as <described> | (despite | contrary to | unlike) (what)? ~2 <listing> | not (real | genuine | solid | actually | really | pure | # percent) <material> | <material> ,? (it | this) is not
  example: It is not real leather.
clear: (<receive> | <arrive> (in | with)? | delivered) (a | an | the)? (completely | totally | entirely)? (wrong | incorrect | different) (<attribute> | <product>)
  example: They shipped the wrong size.
weak: ^ (wrong | incorrect) <attribute> | (wrong | incorrect) <attribute> (was)? (sent | delivered | shipped | received | arrived) | (sent | shipped | received | recieved) ~2 wrong
  example: Wrong item.
weak: ordered *5 (but | and | ,) ~1 (received | recieved | got | (was | were) sent | sent) ~4 instead | ordered ~4 ,? but ~1 (received | recieved | got | (was | were) sent | sent)
  example: I ordered navy but received brown.
weak: ordered (a | an | the)? <variant> *4 (received | recieved | got | sent | came | arrived) ~2 <variant> | (received | recieved | sent) ~4 instead of
  example: Ordered a large, got a small.

// The buyer's own mistake, and pleasant surprises

ignore-sentence: (i | we) (accidentally | mistakenly | must have)? (ordered | bought | picked | chose | selected | got) the wrong | my (own)? (fault | mistake | bad | error) | (i | we) misread
  example: Wrong size, but that was my mistake.
weaken-sentence: even (better | nicer | prettier) | (better | nicer | prettier) (in person | than) | in a good way | pleasantly
  example: It looks nothing like the photo, it is even better.
