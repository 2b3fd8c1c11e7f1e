"""Detects diagnosis and treatment claims in model text.

A false positive only replaces the text with the registry's summary, so the patterns are broad and
also match a negated claim.
"""

import re

from bellyleaf.common.text import normalize_text

CONDITIONS = (
    r"ibs|ibd|gerd|sibo|irritable bowel|crohn\w*|co?eliac|leaky gut|dysbiosis|constipat\w+"
    r"|diarrh\w+|reflux|heartburn|indigestion|dyspepsia|nausea|ulcers?|h[ae]+morrhoids?|cancers?"
    r"|tumou?rs?|diabet\w+|obesity|depression|anxiety|inflammation|\w+itis|allerg\w+|intoleran\w+"
    r"|deficien\w+|infections?|diseases?|disorders?|syndromes?|illness\w*|conditions?"
    r"|pylori|candida|diverticul\w+|gastroparesis|hypertension|an[ae]+mia|eczema|polyps?"
)
MEDICAL_TERMS = (
    r"diagnos\w+|treat\w*|cur(e[sd]?|ing|ative)|heal(s|ed|ing)?|remed(y|ies)|therap\w+"
    r"|prescri\w+|medic(ine|ation)s?|medicinal|drugs?|laxatives?|antibiotics?|dosage"
)
EFFECT_VERBS = (
    r"prevent\w*|relie[fv]\w*|eas(e[sd]?|ing)|alleviat\w+|sooth\w+|calm\w*|reduc\w+|lower\w*"
    r"|revers\w+|fix\w*|fight\w*|combat\w*|manag\w+|improv\w+|resolv\w+|eliminat\w+|stop\w*"
    r"|protect\w*|repair\w*|kill\w*|clears?|controls?|cuts?|rid|help\w*|effective|recommended"
    r"|(good|great|works?) (for|against)|wards? off|decreas\w+|curb\w*|eradicat\w+"
)
DIAGNOSIS_PHRASES = (
    r"you( \w+){0,2} (have|are|be|suffer\w*)|you.(re|ve)|your|(signs?|symptoms?) of"
    r"|indicat\w+|sounds like|points? to"
)
# Up to four words between the two parts of a claim, within one sentence.
WORD_GAP = r"( [^ .!?]+){0,4} "

CLAIM_PATTERNS = [
    re.compile(rf"\b({MEDICAL_TERMS})\b"),
    re.compile(rf"\b({EFFECT_VERBS}){WORD_GAP}({CONDITIONS})\b"),
    re.compile(rf"\b({DIAGNOSIS_PHRASES}){WORD_GAP}({CONDITIONS})\b"),
    re.compile(rf"\b({CONDITIONS}){WORD_GAP}(relie[fv]\w*|prevent\w+|go(es)? away|disappears?)\b"),
    re.compile(rf"\b({CONDITIONS}){WORD_GAP}(be|is|are|will){WORD_GAP}({EFFECT_VERBS})\b"),
    re.compile(rf"\b(no need|not need|\w+n.t need|instead of|skip){WORD_GAP}doctor"),
]


def contains_medical_claim(text: str) -> bool:
    normalized_text = normalize_text(text)
    return any(pattern.search(normalized_text) for pattern in CLAIM_PATTERNS)
