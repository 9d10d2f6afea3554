// Not as described: the item differs from its listing, or is not the one that was ordered.

<described>: described | advertised | pictured | shown | listed | stated | depicted | specified
  | promised | claimed | represented | labeled | labelled | indicated | portrayed | marketed
<claims>: say | says | said | state+ | claim+ | show+ | promise+ | advertise+ | list+ | indicate+
  | suggest+ | imply+ | (make | makes | made) ~2 (look | seem)
<the-listing>: (the | its | their | what | whats | it | they | in | on) ~3 <listing> | <listing>
  | ~3 (<described> | online)
<attribute>: item | items | product | size | color | colour | model | version | scent | flavor
  | flavour | style | edition | part | type | one | thing | book | shade | quantity | order | design
  | pattern | brand
<variant>: black | white | red | blue | green | pink | gray | grey | brown | navy | purple | yellow
  | beige | silver | gold | small | medium | large | xl | king | queen | twin | size #
<material>: leather | wood | cotton | silk | wool | linen | steel | stainless | metal | silver
  | gold | glass | ceramic | copper | brass | cashmere | bamboo | waterproof | organic | oak
<claim>: (<listing> | label | box | package | seller) ~1 <claims> !up
  | (supposedly | supposed to be) ~2 (# | <material> | <variant>)
  | (<described> | sold | billed) (as | to | at)
  | (says | claims | states) ~2 (# | to be | <material> | <variant>)
  | they (call <it> | claim | advertise)
<lesser>: smaller | shorter | thinner | narrower | lighter | darker | less | fewer | slower | lower
  | duller | cheaper | weaker | tinier | dimmer | older
<resemble>: <seem> | smell+ | taste+ | sound+ | fit | work+
<untrue>: misleading | deceiving | deceptive | inaccurate | incorrect | false | dishonest | untrue
<in-fact>: <receive> | what (i | we) <receive> | mine | measures | measured | weighs | arrived
  | came

clear: not (at all | exactly | quite | even | really | work | perform | look)? as ~2 <described>
  example: The bag is not as described.
<requested>: <described> | ordered | bought | purchased | paid for
<the-item>: what | whats | the <attribute> | the same ~1
clear: not (at all | exactly | quite)? <the-item> ~2 <requested>
  | not (what | the <attribute>) ~2 in the <listing>
  example: This is not what I ordered.
<far-from>: nowhere near | no where near | (not even | nothing) close to | far cry from
clear: (nothing | nowhere near | <be> not !only ~2 | not <resemble> ~2) like <the-listing>
  | ^ not (at all)? like <the-listing>
  | no resemblance
  | <far-from> (as ~3 as)? <the-listing>
  | (way | well | far) (below | under | short of) <the-listing>
  example: It looks nothing like the photo.
clear: <not> (match | matches | resemble | resembles | live up to | reflect | meet) <the-listing>
  | not the same ~2 (as | in) <the-listing>
  | not true to <the-listing>
  example: The color doesn't match the listing.
<different>: different | differs | differ | off | far
clear: <different> ~2 (from | than | to) ~1 (<the-listing> | ~2 ordered)
  example: It is a different shade than the one shown.
clear: <lesser> ~3 than <the-listing>
  example: Much smaller than advertised.
<greater>: bigger | larger | longer | heavier | thicker | wider | brighter | looser
weak: <greater> ~2 than <the-listing>
  | <seem> ~2 (better | bigger | nicer | larger | thicker | different) ~2 (<listing> | online)
  example: It looked much nicer in the pictures.
<presentation>: advertising | advertised | marketing | claim | claims | size | <listing>
clear: (<untrue> | falsely) ~1 <presentation>
  | bait and switch | misrepresent+ | mislabeled | mislabelled
  example: This is false advertising.
<stated-facts>: <listing> | dimensions | measurements | chart
clear: <stated-facts> ~3 <be> <adverbs>? (<untrue> | wrong | off $ | a lie)
  | <stated-facts> ~3 not (accurate | correct | true)
  example: The description is misleading.
clear: <be> <adverbs>? misleading
  example: The name is a bit misleading.
weak: misleading | deceptive | deceiving | misled | mislead
  | (<listing> | seller) (lies | lied)
  | (claim | claims | <listing>) ~4 <is> (a joke | a lie | lies | bogus | exaggerated)
  | not (trust | believe | be fooled by) the <listing>
  example: Very misleading.
<listing-says>: <listing> ~1 <claims> | (advertised | listed | marketed) (as | to | with | at)
clear: <listing-says> *11 but ~4 (not | only | <be> | <in-fact>)
  example: The listing says steel but it is plastic.
<label-says>: (label | tag) (says | reads)
weak: <claim> *12 (<contrast> | <in-fact> | only | barely | more like | <label-says>)
  | <claim> *10 (<is> <evidently>? not | no way | nope)
  | <claim> ~4 , (it | they | this)? (<is> | its | tests | holds | fits)
  | <claim> ~2 # ~2 , ~4 #
  | in the <listing> *8 <in-fact>
  | <seem> ~2 (in the <listing> | online) ,? but
  example: Listed at 20 inches, measures 16.
<per-listing>: the <listing> <claims> | (advertised | described | shown | pictured) in the <listing>
weak: (not | no | lacks) ~6 <per-listing>
  | not the ~3 (advertised | described | shown | pictured | promised | <reviewer> ordered)
  example: It lacks the timer the listing promises.
weak: not ~5 as (<described> | (it | they | the ~1) <claims>)
  | (despite | contrary to | unlike) ~3 (<listing> | <described>)
  | not (real | genuine | solid | actually | really | pure | # percent) <material>
  example: It is not real leather.
<wrong>: wrong | incorrect
clear: (<received> | <arrive> (in | with)? | got) <article>? <adverb>? <wrong> <attribute>
  | <received> <article>? <adverb>? different (<attribute> | <product>)
  example: They shipped the wrong size.
weak: ^ <wrong> <attribute>
  | <wrong> <attribute> was? (<received> | arrived)
  | <received> ~2 wrong
  | <received> !(a? fake) ~4 instead of
  example: Wrong item.
<substitute>: plastic | polyester | vinyl | particle
weak: ordered ~5 ,? (but | and) ~2 (<received> | got) (the ~2 (one | version) | ~4 instead)
  | ordered ~4 ,? but ~2 <receive> !(only | <count> | nothing | no | it)
  | (ordered | paid for | expect+) ~2 <material> *4 <receive> ~3 <substitute>
  | ordered <article>? <variant> *4 (<receive> | came | arrived) ~2 <variant>
  example: I ordered navy but received brown.

// The buyer's own mistake, and pleasant surprises

<selected>: ordered | bought | picked | chose
ignore-sentence: <reviewer> (accidentally | mistakenly | must have)? <selected> the wrong
  | my own? (fault | mistake | bad | error)
  | <reviewer> misread | ive got the wrong
  example: Wrong size, but that was my mistake.
ignore-overlap: (exactly | just | works | was | is | arrived | came) as <described>
  | sold as new
  | <claims> ~1 (includes | comes with)
  | (picture | image | photo) (quality | frame)
  | <reviewer> (had | would have)? pictured
  | <requested> <it> for $ | listed as used
  example: It is smaller than I pictured.
weaken-sentence: even (better | nicer | prettier)
  | (better | nicer | prettier) (in person | than)
  | in a good way | pleasantly
  | but ~3 (love | like | perfect | great)
  example: It looks nothing like the photo, it is even better.
