// Counterfeit: the item is not from the brand that it was sold as.
// "Fake" needs the product as its subject: a fake smell, plant or smile is something else.

<forgery>: counterfeit | counterfeits | counterfit | conterfeit | knockoff | knockoffs | knock (off | offs)
  | bootleg | bootlegged | pirated | forgery
<imitation>: fake | fakes | imitation | replica | clone | phony | bogus | dupe
<genuine>: genuine | authentic | legit | legitimate | oem
<cheap>: cheap | chinese | total | complete | obvious | blatant | poor | bad | cheaply made | low quality
  | convincing | good | definite | # percent
<suspect>: think | believe | suspect | convinced | sure | certain | bet | guess | guessing | swear

clear: <product> (is | are | was | were | must be | (has | have) to be | turned out to be | <seem> (to be | like)?)? (<evidently> | <adverb>)? (a | an)? <cheap>? <cheap>? <forgery>
  example: This is clearly a cheap knock-off.
clear: <product> (is | are | was | were | must be | (has | have) to be | turned out to be)? (<evidently> | <adverb>)? ((a | an) <cheap>? (fake $ | fake <product>) | fakes)
  example: It turned out to be a fake.
clear: (<receive> | selling | sells | sold | shipping | sending) (a | an)? <cheap>? (<forgery> | fakes | fake ($ | one | <product> | version | copy))
  example: They sent me a fake.
weak: <forgery> | fakes
  example: Counterfeit, stay away.
weak: (<product> | <evidently> | <suspect>) ~2 (<be> | <seem> like) (<evidently> | <adverb>)? (a | an)? <cheap>? <imitation> ($ | <product> | of | version | copy)
  example: I suspect these cartridges are fake.
weak: (its | theyre | <evidently> | <cheap> | a | possibly | possible | be) fake $ | ^ (a | <cheap>)? fake (<product> | brand | copy | version | merchandise | goods | alert)
  example: Definitely fake.
weak: ^ <adverb>? fake fake? fake? (. | ,) | (cheap | chinese | poor | bad) (imitation | copy | replica | clone) ($ | of the (real | original | genuine))
  example: Fake! Do not buy.
clear: not ~1 (a | an | the)? <genuine> !(leather | wood | taste | flavor | smell | scent | mexican | italian | chinese | indian | thai | feeling | sounding | looking)
  example: These are not genuine filters.
weak: ^ (this | these | it | they) (is | are) not (a | an) real ~2 (<product> | brand | $)
  example: This is not a real Acme charger.
weak: not (a | an | the)? (real | actual) (thing | deal | brand | product | one | ones | $) | not (a | an | the)? (original | official) ($ | product | brand | <product> | part | parts)
  example: This is not the real thing.
weak: (doubt+ | question+ | suspicious of | (not | no way) ~1 (think | believe | sure | convinced)? | wonder+ if | wondering whether) ~4 (<genuine> | authenticity | the real (thing | deal))
  example: I doubt it's authentic.
weak: (no way | not (think | believe)) (this | these | it | they | its) (is | are | was | were)? (a | an)? real | ^ (this | these | it | they) (is | are) not real
  example: No way these are real.
clear: (serial | batch | lot | authenticity | verification | qr) (number | code) *5 (invalid | fake | <not> (valid | match | exist | register | verify | recognized | recognised | check out | found))
  example: The serial number is invalid on the maker's site.
clear: (failed | fails | <not> pass) ~3 (authenticity | authentication | verification | genuine) | (confirmed | verified | told me | said) *5 (<forgery> | (is | was | are | were | its) a? fake | not (one of)? theirs | not made by them | not (make | made) (it | this))
  example: The maker confirmed that it was not one of theirs.
weak: (logo | brand name | hologram | branding) ~4 (misspelled | misspelt | (spelled | spelt) (wrong | incorrectly) | wrong | different | off $ | backwards | missing) | (no | missing) (hologram | holographic | serial number)
  example: The logo is misspelled on the box.
weak: (pass+ | palm+) ~2 off as | slapped ~3 (label | logo | sticker) on | not (actually | really)? (made | manufactured) by | fake (capacity | label | logo | serial | hologram | packaging | branding)
  example: A generic lamp passed off as the brand name.

// Other senses, and counterfeits that the reviewer did not get

ignore-overlap: (smell+ | scent | fragrance | taste+ | flavor | sound+ | color | colour | plant | plants | flowers | tree | lashes | tan | hair | wig | leather | fur | reviews | review | ratings) ~3 (<imitation> | not ~1 (real | <genuine>))
  example: The scent is obviously fake.
ignore-overlap: (knock | knocks) off (the | of | a | one | two | my | your | #) | (to | i | you | will | would | can) knock off | counterfeit (money | bills | detector | pen)
  example: I had to knock off a star.
ignore-sentence: (<forgery> | fakes) *5 (out there | elsewhere | going around | floating around | on (ebay | the market | other sites)) | (lot | lots | many | plenty | tons | full) of? (cheap)? (<forgery> | fakes)
  example: There are many fakes out there.
ignore-overlap: (than | for | instead of | with | over) (<article> | those | some | any)? <cheap>? <forgery> | (buy | try | tried | get) (<article> | those)? (<cheap> | cheaper)? <forgery> instead
  example: It is no better than the cheap knockoffs.
weaken-sentence: (know | knew | aware | sure | yes | although | though | while | course) *6 (<forgery> | not ~2 <genuine>) | (<forgery> | <genuine>) *3 but *6 (great | fine | well | good | perfectly)
  example: I knew it was a knockoff and I love it.
