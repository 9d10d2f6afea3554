// Counterfeit: the item is not from the brand that it was sold as.

<forgery>: counterfeit | counterfeits | counterfit | conterfeit | knockoff | knockoffs | forgery
  | knock (off | offs) | bootleg | bootlegged | pirated | fakes
<imitation>: imitation | replica | clone | dupe | copy | copycat | reproduction | copies | replicas
  | imitations | clones | phony | bogus | lookalike | look alike
<genuine>: genuine | authentic | legit | legitimate
<original>: real | original | official | oem | actual | true
<cheap>: cheap | chinese | total | complete | obvious | blatant | poor | bad | cheaply made
  | low quality | convincing | good | definite
<a-cheap>: <a> | <a>? <cheap> <cheap>?
<proves-to-be>: <is> | must be | (has | have) to be | turned out to be | <seem> (to be | like)?
<it-is>: <product> <proves-to-be>? (<evidently> | <adverb>)?
<brand-mark>: logo | brand name | hologram | branding | font | lettering | trademark
<code>: (serial | batch | lot | authenticity | verification | qr | security) (number | code)
  | serial

clear: <it-is> <a-cheap>? <forgery>
  | <it-is> <a> <cheap>? fake ($ | <product>)
  example: This is clearly a cheap knock-off.
<sells>: <receive> | selling | sells | sold
clear: (<receive> | selling | sells | sold | shipping | sending) <a-cheap>? <forgery>
  | <sells> <a-cheap>? (fake | imitation) ($ | <product> | version | copy)
  | (<evidently> | turned out to be) <a-cheap> (<forgery> | fake $)
  example: They sent me a fake.
weak: <forgery> | ^ <adverb>? fake
  | (<be> | <evidently> | <seem> | <cheap> | possibly | a) <adverb>? fake $
  | (<receive> | bought | selling | sells | sold | <be>) <a>? fake
  | fake (<product> | version | brand | label | logo)
  | non genuine | inauthentic | unauthentic
  example: Fake perfume, stay away.
weak: (<it-is> | <receive>) <a-cheap>? <imitation> ($ | of the <original> | with)
  | ^ just? <a> (imitation | replica) !of
  | (chinese | illegal | unauthorized) <imitation>
  | ^ a? cheap <imitation> $
  example: It's a cheap copy.
clear: <product> <is>? <evidently>? not <article>? <genuine>
  example: These are not genuine filters.
weak: not (be | <seem> (like | to be)?)? <article>? <genuine>
  example: Can't be authentic.
weak: not <article>? <original> (thing | deal | brand | product | item | one | ones | part | parts)
  | not <article>? (original | official | oem) $
  | not <a> (original | official | oem)
  | (^ | <evidently>) not <a> real ~1 $
  | (this | these | they | its | theyre) <is>? <evidently>? not <a>? real
  example: This is not the real thing.
<doubt>: doubt+ | question+ | suspicious | no way | not (think | believe | sure | convinced)
  | wonder+ (if | whether)
weak: <doubt> ~5 (<genuine> | authenticity | the real (thing | deal) | (its | <is>) <a>? real)
  | <doubt> if ~4 <genuine>
  example: I doubt it's authentic.
clear: <code> *5 (invalid | fake | <not> (valid | match | exist | register | verify | check out))
  | <code> *5 <not> (recognized | recognised | found | in (their | the) (system | database))
  example: The serial number is invalid on the maker's site.
clear: <unable> (verify | validate | recognize | authenticate) ~1 <code>
  | (failed | fails | <not> pass) ~3 (authenticity | authentication | genuine)
  | (confirmed | verified | told <me>) *5 (<forgery> | <be> a? fake | not (one of)? theirs)
  | (confirmed | told <me> | said) *5 (not made by them | (not | never) (make | made) <it>)
  example: The maker confirmed that it was not one of theirs.
<reference-item>: <genuine> | the (real | original) (one | thing)
weak: (compared | side by side | next to) *8 <reference-item> *8 (different | off | not)
  | (not | never) (from | by) the (real | actual) (brand | company | manufacturer)
  | unauthorized seller
  example: Next to the real one, the weight is different.
weak: <brand-mark> ~4 (misspelled | misspelt | (spelled | spelt) (wrong | incorrectly))
  | <brand-mark> ~4 <be> <adverb>? (wrong | different | off $)
  | (no | missing) (hologram | serial)
  example: The logo is misspelled on the box.
weak: (pass+ | palm+) ~2 off ~2 as !new
  | <imitation> ~3 as (<genuine> | <original>)
  | (slapped | stuck) ~3 (label | logo) on
  | not (actually | really)? (made | manufactured) by
  | (different | differs | nothing like) *5 (<genuine> | the real (one | ones | thing))
  example: A generic lamp passed off as the brand name.

// "Fake" and "real" said of something other than the product's origin

<quality>: smell+ | scent | fragrance | taste+ | flavor | sweet | sweetener | sugar | sound+ | color
  | colour | looking | look+ | feel+ | acting | accent | smile | effects | dialogue | artificial
<simulated>: plant | plants | flower | flowers | tree | grass | lashes | eyelashes | nails | tan
  | hair | wig | leather | fur | wood | suede | silk | wool | gold | silver | diamond | diamonds
  | stone | pearls | blood | snow | pockets | pocket | money | bills | cheese | meat | vanilla
  | review | reviews | ratings | news | name | mexican | italian | indian | thai | person | people
ignore-overlap: fake ~1 (<quality> | <simulated>)
  | (<quality> | <simulated>) ~3 fake !(<device> | product | item | one)
  | (<very> | overly | kinda | more | he is | she is | hes | shes) fake
  example: The scent is obviously fake.
ignore-overlap: (<genuine> | real) ~1 (<quality> | <simulated>)
  | feel (<genuine> | real)
  | (<quality> | reviews) ~3 not? ~1 (<genuine> | real) $
  | <quality> nothing like the real
  | real (good | happy | sure | bad | comfortable)
  example: It is not genuine leather.
ignore-overlap: (feel+ | felt | scream+) ~5 (<forgery> | <imitation> | fake)
  | dollar store <forgery>
  example: The plastic feels like a cheap knockoff.
ignore-overlap: knock off (the | of | a | one | two | my | your | #)
  | counterfeit (money | bills | pen)
  | (to | i | you | will | would | can) knock off
  example: I had to knock off a star.

// Counterfeits that the reviewer did not get, or chose

<elsewhere>: out there | elsewhere | (going | floating) around | on (ebay | the market)
ignore-sentence: <forgery> *5 <elsewhere>
  | (lot | lots | many | plenty | tons | full) of? cheap? <forgery>
  example: There are many fakes out there.
<alternative-to>: than | for | instead of | with | over | buy | try
ignore-overlap: <alternative-to> (<determiner> | those)? <cheap>? ~1 <forgery>
  example: It is no better than the cheap knockoffs.
weaken-sentence: (know | knew | aware | yes | course) *6 (<forgery> | not)
  | (<forgery> | <genuine>) *3 but *6 (great | fine | well | good | perfectly)
  | ebay | (could | can) not tell
  example: I knew it was a knockoff and I love it.
