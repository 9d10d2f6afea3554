<clause-boundary>: . | , | but | and | so | because | though | however | until | then
<gap-stop>: <clause-boundary> | not | no | never | without | nothing | if | might | could
<subject-change>: but | mine | this one
