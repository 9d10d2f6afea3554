// Used item: sold as new, but opened, returned or worn before.

<pre-owned>: used | opened | worn | refurbished | returned | repackaged | resealed | preowned
  | pre owned | secondhand | (second | # nd) hand | open box
<seal>: seal | seals | (shrink | plastic) (wrap | wrapping) | shrinkwrap | cellophane | foil | safety (tab | ring | band)
<traces>: hair | hairs | fingerprints | finger prints | crumbs | food | grease | residue | stains
  | dirt | earwax | ear wax | makeup | lipstick | smudges | grounds | lint | deodorant | sweat | mud
<stranger>: (someone | somebody) (elses | else)? | someones | somebodys | (another | a previous | the previous | the last | a prior) (persons | person | customer | customers | buyer | buyers | owner | owners | user | users)

clear: <seal> ~4 (was | were | is | had been | has been | <arrive>)? <adverb>? (broken | open | opened | torn | cut | removed | missing | punctured | peeled | tampered | ripped)
  example: The seal was already open.
clear: (broken | open | opened | torn | missing) (safety | security | factory | tamper | inner) <seal> | tampered with | <arrive> unsealed
  example: The bottle had been tampered with.
weak: (was | were | <arrive>) not (even | factory)? sealed | (no | without a | broken) (safety | security | inner | protective)? seal | unsealed
  example: The jar was not sealed.
clear: (<be> | <arrive> | <have> | <seem>) (already | previously | <evidently>) been? (used | opened | worn | open) ($ | before | by | when | <on-arrival>) | <evidently> been? (used | opened | worn) ($ | before | by)
  example: This had clearly been used before.
clear: (had | has | have) (already | previously)? been (opened | worn | used | returned) ($ | before | already | previously | by <stranger>)
  example: The box had been opened.
clear: (<receive> | <arrive> | selling | sells) (a | an)? (<evidently> | previously | already)? <pre-owned> (<product> | copy | model | goods | merchandise | $) | (sent | sold | shipped) (me | us) (a | an)? <pre-owned>
  example: They sent me a used unit.
weak: (received | recieved | got) (a | an) <pre-owned> | <arrive> <adverb>? (open | dirty | filthy | stained) | <container> (was | were) <adverb>? (open | opened)
  example: The package was open.
weak: <seem> (<adverb> | like (it | they | its) ~2 | as (if | though) (it | they) ~2 | to (be | have been))? (used | pre owned | refurbished | repackaged | (second | # nd) hand | secondhand) ($ | before | already)
  example: It looks like it was used.
weak: (<be> | <evidently>) (a | an)? (<evidently>)? (used | returned | refurbished | repackaged | open box) (<product> | copy | return) | <evidently> a (return | refurb) | ^ (used | opened | returned) (item | product | unit) | ^ (already | previously) (used | opened | worn) $
  example: This is a returned item.
clear: <pre-owned> ~3 (sold | passed off | selling ~1 | advertised | listed) as (brand)? new | (paid for | ordered | bought (it | this)? as? | sold as | listed as | supposed to be) (a | brand)? new *8 (<pre-owned> | refurb)
  example: I paid for new and got a refurbished one.
weak: (<be> | <evidently>) not (brand)? new $ | <pre-owned> ,? not new | retaped | re (taped | sealed | packaged) | resealed | repackaged | taped (back)? (shut | together | up) <on-arrival>
  example: This was not new.
clear: <stranger> ~1 (<traces> | return | returned | name | account | data | photos | files | contacts | used) | <stranger> (had | has)? (already | <evidently>)? (used | opened | worn | wore | returned) (it | them | this | these)
  example: It had someone else's photos on it.
weak: <traces> ~2 (already (in | on | inside) | <on-arrival>) | already (had | has) ~2 <traces> | <arrive> ~1 (with | covered in | full of) ~2 <traces>
  example: It came with crumbs in the basket.
weak: (signs | sign | evidence) of (previous | prior) (use | wear) | <arrive> ~2 signs of (use | wear) | already (registered | activated | redeemed | logged in | linked) | (half | partially | partly) (used | eaten)
  example: The code was already redeemed.

// The reviewer's own use, and items bought as used

ignore-overlap: (i | ive | we | weve | id | he | she | you) ~3 (used | opened | worn) | (used | worn) (to | for | as | in | on | with | daily | every)
  example: I have already used, washed and dried it.
ignore-sentence: (bought | purchased | ordered | chose | buy | buying) (it | this | these | them | mine | a | the ~1)? (used | refurbished | renewed | open box | (second | # nd) hand) | warehouse deal
  example: I bought it used and the box had been opened.
ignore-overlap: <seal> ~4 (broken | torn | ripped) <soon> | (rubber | silicone | door | vacuum | airtight) seal | (easy | easily | hard | difficult) ~2 (open | opened | removed | cut | peeled)
  example: The rubber seal is torn.
